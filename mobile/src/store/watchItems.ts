import type { StockDocument } from '@yukgak/domain/documents/stocks';
import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import { getCurrentTotal } from '@yukgak/domain/documents/users';
import type { WatchItem } from '@yukgak/domain/documents/users';

import { DatabaseError, SERVER_TIMESTAMP } from '../services/database';
import { api, createQueryFn } from './api';
import { buildWatchItemsQuery } from './queries/userDocuments';

export interface UserStockKey {
  uid: string;
  code: string;
}

export const watchItemsApi = api.enhanceEndpoints({ addTagTypes: ['WatchItems'] }).injectEndpoints({
  endpoints: (build) => ({
    getWatchItems: build.query<WatchItem[], string>({
      queryFn: createQueryFn((uid, { database }) =>
        database.queryDocuments<WatchItem>(buildWatchItemsQuery(uid)),
      ),
      providesTags: ['WatchItems'],
    }),
    addWatchItem: build.mutation<WatchItem, UserStockKey>({
      queryFn: createQueryFn(async ({ uid, code }, { database, clock }) => {
        // The rules compare `scoreAtAdd` with the stock, and the score on screen may be a day old.
        const stock = await database.getDocument<StockDocument>(`stocks/${code}`);
        if (!stock) throw new DatabaseError('notFound', `"stocks/${code}" does not exist`);
        const fields = { userId: uid, code, scoreAtAdd: getCurrentTotal(stock) };
        await database.setDocument(`users/${uid}/watch/${code}`, {
          ...addSchemaVersion(fields),
          addedAt: SERVER_TIMESTAMP,
        });
        return { ...fields, addedAt: clock.getTime() };
      }),
      // Also after a failure: a write that timed out may have reached the server.
      invalidatesTags: ['WatchItems'],
    }),
    removeWatchItem: build.mutation<null, UserStockKey>({
      queryFn: createQueryFn(async ({ uid, code }, { database }) => {
        await database.deleteDocument(`users/${uid}/watch/${code}`);
        return null;
      }),
      invalidatesTags: ['WatchItems'],
    }),
  }),
});
