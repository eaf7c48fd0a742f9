import { vi } from 'vitest';
import type { Providers } from '../../sources/providers';
import { createTestFirestore } from '../../testing/createTestFirestore';
import { createInputStore } from '../inputs/inputStore';
import type { Checkpoint } from '../lease';
import type { DayRun } from '../run';

type PartialProviders = { [TName in keyof Providers]?: Partial<Providers[TName]> };

/** The run for 2026-08-12, on an empty emulator database and with only the given provider methods. */
export function createTestDay(providers: PartialProviders = {}): DayRun {
  const firestore = createTestFirestore();
  const checkpoint: Checkpoint = {};
  return {
    firestore,
    clock: () => Date.parse('2026-08-13T08:00+09:00'),
    logger: { info: vi.fn(), warn: vi.fn(), error: vi.fn() },
    pushSender: null,
    region: 'KR',
    providers: providers as Providers,
    inputs: createInputStore(firestore, 'KR'),
    lease: {
      checkpoint,
      async saveCheckpoint(changes) {
        Object.assign(checkpoint, changes);
      },
      release: vi.fn(),
    },
    deadline: Infinity,
    date: '2026-08-12',
    isCurrent: true,
  };
}
