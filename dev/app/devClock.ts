import type { Clock } from '@yukgak/mobile/src/services/services';

import { getDevSettings } from './devSettings';

/** The server's time: it follows replayed data and moves on when the next day is published. */
export const devClock: Clock = {
  getTime: () => Date.now() + (getDevSettings().session?.clockOffset ?? 0),
};
