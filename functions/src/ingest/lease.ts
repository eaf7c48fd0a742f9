import type { IsoDate } from '@yukgak/domain/dates';
import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import type { Region } from '@yukgak/domain/markets';
import type { Firestore } from 'firebase-admin/firestore';

export type StockFeedName = 'news' | 'stockFlows';

export interface FeedCursor {
  date: IsoDate;
  /** True when the feed is new or missed a day, so that every stock is fetched with its history. */
  isFullSync: boolean;
  nextIndex: number;
}

/** How far a region's pipeline has come. Stored inputs are the checkpoints of single steps. */
export interface Checkpoint extends Partial<Record<StockFeedName, FeedCursor>> {
  /** The last weekday that needs no more work, published or not. Absent before the first load. */
  completedDate?: IsoDate;
  /** The date whose inputs are all fetched, apart from the exchange's. */
  preparedDate?: IsoDate;
  /** The late date whose estimates and target prices are all stored. */
  currentOnlyInputsDate?: IsoDate;
  /** The newest date that the pipeline has published. Alerts and feeds follow it. */
  publishedDate?: IsoDate;
  /** Published dates up to this one are scored again, at an operator's request. */
  republishEndDate?: IsoDate;
  marketFlowDate?: IsoDate;
  accessWindowsDate?: IsoDate;
  /** Epoch milliseconds, like the times below. */
  filingsSyncTime?: number;
  digestsBuildTime?: number;
  sourceResumeTimes?: Record<string, number>;
}

/** The exclusive right to run a region's pipeline. */
export interface Lease {
  readonly checkpoint: Checkpoint;
  saveCheckpoint(changes: Checkpoint): Promise<void>;
  release(): Promise<void>;
}

/** `pipelineRuns/{region}` */
interface RunDocument extends Checkpoint {
  leaseExpiryTime: number;
}

/**
 * Resolves to null while another invocation holds the lease. `expiryTime` must be later than the
 * caller can live, so that a holder never has to renew it and a crashed one loses it.
 */
export async function acquireLease(
  firestore: Firestore,
  region: Region,
  { currentTime, expiryTime }: { currentTime: number; expiryTime: number },
): Promise<Lease | null> {
  const reference = firestore.collection('pipelineRuns').doc(region);
  const checkpoint = await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as RunDocument | undefined;
    const { leaseExpiryTime, ...storedCheckpoint } = stored ?? { leaseExpiryTime: 0 };
    if (leaseExpiryTime > currentTime) return null;
    transaction.set(reference, addSchemaVersion({ leaseExpiryTime: expiryTime }), { merge: true });
    return storedCheckpoint;
  });
  if (!checkpoint) return null;
  return {
    checkpoint,
    async saveCheckpoint(changes) {
      await reference.update({ ...changes });
      Object.assign(checkpoint, changes);
    },
    async release() {
      await reference.update({ leaseExpiryTime: 0 });
    },
  };
}
