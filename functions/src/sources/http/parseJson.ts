import type { z } from 'zod';
import { SourceError } from '../sourceError';

const REPORTED_ISSUE_COUNT = 3;

export function decodeText(body: Uint8Array): string {
  return new TextDecoder().decode(body);
}

/** Ignores the content type, which several sources get wrong. */
export function decodeJson(body: Uint8Array): unknown {
  try {
    return JSON.parse(decodeText(body));
  } catch {
    // The parser's own message quotes part of the body, which can hold part of a key.
    throw new SourceError('invalidResponse', `the body (${body.length} bytes) is not valid JSON`);
  }
}

export function formatIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ');
}

/** Throws a `SourceError` that names the fields which break `schema`. */
export function validateValue<TOutput>(schema: z.ZodType<TOutput>, value: unknown): TOutput {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new SourceError('invalidResponse', formatIssues(result.error));
}

export function parseJson<TOutput>(schema: z.ZodType<TOutput>, body: Uint8Array): TOutput {
  return validateValue(schema, decodeJson(body));
}
