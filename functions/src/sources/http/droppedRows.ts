import { AsyncLocalStorage } from 'node:async_hooks';
import type { z } from 'zod';

// zod passes no caller context to a transform, and the schemas are shared between requests.
const rowErrorStorage = new AsyncLocalStorage<z.ZodError[]>();

export function recordDroppedRow(error: z.ZodError): void {
  rowErrorStorage.getStore()?.push(error);
}

/** Calls `parse`, and returns its result with the error of each row that it dropped. */
export async function collectDroppedRows<TResult>(
  parse: () => Promise<TResult>,
): Promise<{ result: TResult; rowErrors: z.ZodError[] }> {
  const rowErrors: z.ZodError[] = [];
  return { result: await rowErrorStorage.run(rowErrors, parse), rowErrors };
}
