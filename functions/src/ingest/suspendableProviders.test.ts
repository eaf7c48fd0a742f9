import { describe, expect, it, vi } from 'vitest';
import { createReplayProviders } from '../sources/check/createReplayProviders';
import type { Checkpoint } from './lease';
import { createSuspendableProviders } from './suspendableProviders';

/** The portal, after the host of its investor flows has answered HTTP 403. */
async function createRefusedPortal() {
  const checkpoint: Checkpoint = {};
  const saveCheckpoint = async (changes: Checkpoint) => void Object.assign(checkpoint, changes);
  const { portal } = createSuspendableProviders(
    createReplayProviders(async ({ url }) =>
      url.includes('trend')
        ? new Response(null, { status: 403 })
        : Response.json({ consensusInfo: null }),
    ),
    { checkpoint, saveCheckpoint, release: vi.fn() },
    () => 0,
  );
  await expect(portal.fetchMarketFlows('2026-08-12', 5)).rejects.toThrow('HTTP 403');
  return portal;
}

describe('createSuspendableProviders', () => {
  it('suspends the other requests to a host that refused one', async () => {
    const portal = await createRefusedPortal();
    await expect(portal.fetchStockFlows('100010', 5)).rejects.toThrow('suspended');
  });

  it("does not suspend the provider's other host", async () => {
    const portal = await createRefusedPortal();
    expect(await portal.fetchTargetPrice('100010')).toBeNull();
  });
});
