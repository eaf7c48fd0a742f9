export interface CheckResult {
  name: string;
  status: 'ok' | 'failed' | 'skipped';
  /** Key values, or how the source disagrees. */
  message: string;
}

/** A check that resolves to null or an empty list found no data. */
export type Check = () => Promise<unknown>;

const MAX_SAMPLE_LENGTH = 220;

function hasData(value: unknown): boolean {
  return value !== null && !(Array.isArray(value) && value.length === 0);
}

function describeValue(value: unknown): string {
  if (!hasData(value)) return 'no data';
  if (typeof value === 'string') return value;
  const sample = JSON.stringify(Array.isArray(value) ? value.at(-1) : value);
  const shortSample =
    sample.length > MAX_SAMPLE_LENGTH ? `${sample.slice(0, MAX_SAMPLE_LENGTH)}…` : sample;
  return Array.isArray(value) ? `count ${value.length}, last ${shortSample}` : shortSample;
}

export async function runCheck(
  name: string,
  check: Check,
  expectsData = true,
): Promise<CheckResult> {
  try {
    const value = await check();
    const message = describeValue(value);
    if (hasData(value) === expectsData) return { name, status: 'ok', message };
    return {
      name,
      status: 'failed',
      message: `expected ${expectsData ? 'data' : 'no data'}, got ${message}`,
    };
  } catch (error) {
    return {
      name,
      status: 'failed',
      message: error instanceof Error ? error.message : String(error),
    };
  }
}
