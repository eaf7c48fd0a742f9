import { z } from 'zod';
import { SourceError } from '../sourceError';
import type { ConnectionSettings, HostSettings } from '../sourceSettings';

const networkErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

async function readBody(
  response: Response,
  maxBodyBytes: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBodyBytes) {
      throw new SourceError('invalidResponse', `the body exceeds ${maxBodyBytes} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** One attempt, with its body buffered. ky's own timeout ends at the headers, so it misses a stalled body. */
export async function downloadResponse(
  fetch: ConnectionSettings['fetch'],
  request: Request,
  { timeoutMs, maxBodyBytes }: HostSettings,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await readBody(response, maxBodyBytes);
    return new Response(body.length > 0 ? body : null, { status: response.status });
  } catch (error) {
    if (error instanceof SourceError) throw error;
    if (controller.signal.aborted) {
      throw new SourceError('unavailable', `timeout after ${timeoutMs} ms`);
    }
    // Only the code is kept: the message of a network error can quote the URL and its key.
    const code = networkErrorSchema.safeParse(error).data?.cause.code ?? 'unknown cause';
    throw new SourceError('unavailable', `the connection failed (${code})`);
  } finally {
    clearTimeout(timer);
  }
}
