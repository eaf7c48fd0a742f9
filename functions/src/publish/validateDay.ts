import type { Region } from '@yukgak/domain/markets';
import { POOL_SIZE } from '@yukgak/domain/parts';
import { hasCurrentScore, type ScoredDay, type ScoredStock } from '../scoring/scoredDay';
import { PublishError } from './publishError';

/** A US listing can hold barely 500 companies, of which a few always lack statements. */
const MINIMUM_POOL_SIZES: Record<Region, number> = { KR: POOL_SIZE, US: 0.9 * POOL_SIZE };
const MINIMUM_PERCENT_OF_PREVIOUS_COUNT = 90;

const COUNTED_STOCKS: Record<string, (stock: ScoredStock) => boolean> = {
  listed: (stock) => stock.unscoredReason !== 'delisted',
  scored: hasCurrentScore,
};

/** Throws a `PublishError` when `day` looks like the result of incomplete inputs. */
export function validateDay(
  day: ScoredDay,
  previousDay: ScoredDay | null,
  minimumPoolSize = MINIMUM_POOL_SIZES[day.region],
): void {
  const subject = `${day.region} ${day.date} was not published`;
  if (day.poolSize === 0) {
    throw new PublishError(
      `${subject}: no stock has a close on that date, 20 closes in all and 4 measured parts.`,
    );
  }
  if (day.poolSize < minimumPoolSize) {
    throw new PublishError(
      `${subject}: the pool holds ${day.poolSize} stocks, expected at least ${minimumPoolSize}.`,
    );
  }
  if (!previousDay) return;
  for (const [description, isCounted] of Object.entries(COUNTED_STOCKS)) {
    const count = day.stocks.filter(isCounted).length;
    const previousCount = previousDay.stocks.filter(isCounted).length;
    if (100 * count < MINIMUM_PERCENT_OF_PREVIOUS_COUNT * previousCount) {
      throw new PublishError(
        `${subject}: ${count} stocks are ${description}, under ${MINIMUM_PERCENT_OF_PREVIOUS_COUNT}% of the ${previousCount} on ${previousDay.date}.`,
      );
    }
  }
}
