import Slider from '@react-native-community/slider';
import { clampRange, FULL_SCORE_RANGE } from '@yukgak/domain/screening/scoreRange';
import type { RangeBound, ScoreRange } from '@yukgak/domain/screening/scoreRange';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createUseStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, radii } from '../../theme/tokens';
import { playSelectionHaptic } from '../../ui/haptics';
import { RangeThumb } from './RangeThumb';
import { getTrackX, TRACK_INSET } from './trackGeometry';

const BOUNDS: RangeBound[] = ['minimum', 'maximum'];
const TRACK_HEIGHT = 4;

interface ScoreRangeSliderProps {
  range: ScoreRange;
  minimumWidth: number;
  width: number;
  onChange: (range: ScoreRange) => void;
  /** Called at most once per drag, when `minimumWidth` stops a thumb. */
  onLimit: () => void;
}

/**
 * Two invisible one-thumb sliders take the touches, and the track and thumbs are drawn here. Each
 * slider spans the full width but is clipped to its own side of the range's midpoint; otherwise
 * the upper one would take every touch.
 */
export function ScoreRangeSlider({
  range,
  minimumWidth,
  width,
  onChange,
  onLimit,
}: ScoreRangeSliderProps): ReactElement {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const [dragStartRange, setDragStartRange] = useState<ScoreRange | null>(null);
  const [dragCount, setDragCount] = useState(0);
  const hasReportedLimit = useRef(false);

  function moveBound(bound: RangeBound, value: number): void {
    const { range: nextRange, isLimited } = clampRange(range, bound, value, minimumWidth);
    if (nextRange[bound] !== range[bound]) {
      playSelectionHaptic();
      onChange(nextRange);
    }
    if (isLimited && !hasReportedLimit.current) {
      hasReportedLimit.current = true;
      onLimit();
    }
  }

  function adjustBound(bound: RangeBound, value: number): void {
    hasReportedLimit.current = false;
    moveBound(bound, value);
  }

  function startDrag(): void {
    hasReportedLimit.current = false;
    setDragStartRange(range);
  }

  function endDrag(): void {
    setDragStartRange(null);
    // A stopped drag leaves the invisible thumb beyond the drawn one, and only a remount resets it.
    setDragCount((count) => count + 1);
  }

  // The sliders' values and clipping stay frozen under the finger.
  const sliderRange = dragStartRange ?? range;
  const splitX = getTrackX((sliderRange.minimum + sliderRange.maximum) / 2, width);
  const clips = { minimum: { left: 0, width: splitX }, maximum: { left: splitX, right: 0 } };
  const minimumX = getTrackX(range.minimum, width);

  return (
    <View style={styles.slider} onTouchCancel={() => setDragStartRange(null)} testID="score-range">
      <View style={[styles.track, styles.fullTrack]} />
      <View
        style={[
          styles.track,
          styles.selectedTrack,
          { left: minimumX, width: getTrackX(range.maximum, width) - minimumX },
        ]}
      />
      {BOUNDS.map((bound) => (
        <View key={bound} aria-hidden style={[styles.clip, clips[bound]]}>
          <Slider
            key={dragCount}
            testID={`score-range-${bound}`}
            minimumValue={FULL_SCORE_RANGE.minimum}
            maximumValue={FULL_SCORE_RANGE.maximum}
            step={1}
            value={sliderRange[bound]}
            thumbSize={2 * TRACK_INSET}
            thumbTintColor="transparent"
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            onSlidingStart={startDrag}
            onValueChange={(value) => moveBound(bound, value)}
            onSlidingComplete={endDrag}
            style={{ left: -clips[bound].left, width, height: MIN_TOUCH_SIZE }}
          />
        </View>
      ))}
      {BOUNDS.map((bound) => (
        <RangeThumb
          key={bound}
          accessibilityLabel={t(`range.${bound}`)}
          value={range[bound]}
          x={getTrackX(range[bound], width)}
          onAdjust={(value) => adjustBound(bound, value)}
        />
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  slider: { height: MIN_TOUCH_SIZE },
  track: {
    position: 'absolute',
    top: (MIN_TOUCH_SIZE - TRACK_HEIGHT) / 2,
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
  },
  fullTrack: { left: TRACK_INSET, right: TRACK_INSET, backgroundColor: colors.surface3 },
  selectedTrack: { backgroundColor: colors.accent },
  // iOS outlines even a transparent thumb, and ignores touches below an opacity of 0.01.
  clip: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden', opacity: 0.02 },
}));
