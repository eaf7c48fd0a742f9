import { listTradingDays } from '@yukgak/domain/calendar';
import { describe, expect, it } from 'vitest';
import { createRotation } from './rotation';

describe('createRotation', () => {
  it.each(['005930', '0126Z0', 'BRK.B'])(
    'selects %s once in five sessions across Chuseok',
    (code) => {
      const dates = listTradingDays('KR', { startDate: '2026-09-21', endDate: '2026-09-29' });
      expect(dates).toHaveLength(5);
      expect(dates.filter((date) => createRotation({ region: 'KR', date }, 5)(code))).toHaveLength(
        1,
      );
    },
  );
});
