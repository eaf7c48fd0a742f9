import type { SerializedError } from '@reduxjs/toolkit';

import type { QueryError } from './api';

/** The part of an RTK Query hook's result that screens use. */
export interface QueryState<TData> {
  /** The data for the current argument; it survives a failed refresh. */
  currentData?: TData;
  error?: QueryError | SerializedError;
  isError: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

export function replaceQueryData<TData>(
  { error, isError, isFetching, refetch }: QueryState<unknown>,
  currentData: TData | undefined,
): QueryState<TData> {
  return { currentData, error, isError, isFetching, refetch };
}
