import { FULL_SCORE_RANGE } from '@yukgak/domain/screening/scoreRange';

/** Android pads a slider's track by 16 points, and iOS by half of `thumbSize`. */
export const TRACK_INSET = 16;

/** The horizontal position of `score` in a slider that is `width` points wide. */
export function getTrackX(score: number, width: number): number {
  return TRACK_INSET + (score / FULL_SCORE_RANGE.maximum) * Math.max(0, width - 2 * TRACK_INSET);
}
