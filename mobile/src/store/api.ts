import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { DatabaseError } from '../services/database';
import type { DatabaseErrorCode } from '../services/database';
import type { Services } from '../services/services';
import type { ConnectivityState } from './connectivitySlice';

export interface QueryError {
  code: DatabaseErrorCode | 'offline' | 'unknown';
  message: string;
}

const UNUSED_DATA_LIFETIME_SECONDS = 300;

/** Each resource adds its endpoints in its own file, with `injectEndpoints`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Builds an endpoint's `queryFn`: it fails at once when offline and serializes what is thrown. */
export function createQueryFn<TArgument, TResult>(
  sendRequest: (argument: TArgument, services: Services) => Promise<TResult>,
): (
  argument: TArgument,
  queryApi: BaseQueryApi,
) => Promise<{ data: TResult } | { error: QueryError }> {
  return async (argument, { extra, getState, endpoint }) => {
    const { connectivity } = getState() as { connectivity: ConnectivityState };
    if (!connectivity.isOnline) {
      return {
        error: { code: 'offline', message: `${endpoint} was not sent: the device is offline` },
      };
    }
    try {
      return { data: await sendRequest(argument, extra as Services) };
    } catch (error) {
      const code = error instanceof DatabaseError ? error.code : 'unknown';
      return { error: { code, message: String(error) } };
    }
  };
}
