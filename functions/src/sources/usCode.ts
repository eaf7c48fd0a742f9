import { z } from 'zod';

/** A share class is `BRK B` at Naver and `BRK-B` at the SEC; the product writes `BRK.B`. */
export const usCodeSchema = z
  .string()
  .trim()
  .min(1)
  .transform((ticker) => ticker.toUpperCase().replace(/[\s/-]+/g, '.'));
