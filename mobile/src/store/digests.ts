import type { IsoDate } from '@yukgak/domain/dates';
import type { Digest } from '@yukgak/domain/documents/users';

import { api, createQueryFn } from './api';
import { buildDigestsQuery, DIGEST_PAGE_SIZE } from './queries/userDocuments';

export const { useGetDigestsInfiniteQuery, useGetDigestQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getDigests: build.infiniteQuery<Digest[], string, IsoDate | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) =>
          page.length === DIGEST_PAGE_SIZE ? page.at(-1)?.weekOf : undefined,
      },
      queryFn: createQueryFn(({ queryArg: uid, pageParam }, { database }) =>
        database.queryDocuments<Digest>(buildDigestsQuery(uid, pageParam)),
      ),
    }),
    getDigest: build.query<Digest | null, { uid: string; weekOf: IsoDate }>({
      queryFn: createQueryFn(({ uid, weekOf }, { database }) =>
        database.getDocument<Digest>(`users/${uid}/digests/${weekOf}`),
      ),
    }),
  }),
});
