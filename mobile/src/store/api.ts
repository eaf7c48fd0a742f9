import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { DatabaseError } from '../services/database';
import type { DatabaseErrorCode } from '../services/database';
import type { Services } from '../services/services';
import { connectivitySlice } from './connectivitySlice';
import type { ConnectivityState } from './connectivitySlice';
import type { AppThunk } from './store';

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

/** Records the device's connectivity, and refreshes the visible data on reconnection. */
export function changeConnectivity(isOnline: boolean): AppThunk {
  return (dispatch, getState) => {
    if (isOnline === getState().connectivity.isOnline) return;
    dispatch(connectivitySlice.actions.setIsOnline(isOnline));
    if (isOnline) dispatch(api.internalActions.onOnline());
  };
}

/** Builds an endpoint's `queryFn`: it fails at once when offline and serializes what is thrown. */
export function createQueryFn<TArgument, TResult>(
  sendRequest: (argument: TArgument, services: Services) => Promise<TResult>,
): (
  argument: TArgument,
  queryApi: BaseQueryApi,
) => Promise<{ data: TResult } | { error: QueryError }> {
  return async (argument, { dispatch, extra, getState, endpoint }) => {
    const services = extra as Services;
    const { connectivity } = getState() as { connectivity: ConnectivityState };
    if (!connectivity.isOnline) {
      // Android reports a background app as offline, and sends no event when it lifts that block.
      if (!(await services.connectivity.getIsOnline())) {
        return {
          error: { code: 'offline', message: `${endpoint} was not sent: the device is offline` },
        };
      }
      dispatch(changeConnectivity(true));
    }
    try {
      return { data: await sendRequest(argument, services) };
    } catch (error) {
      const code = error instanceof DatabaseError ? error.code : 'unknown';
      return { error: { code, message: String(error) } };
    }
  };
}
