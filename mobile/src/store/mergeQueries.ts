import type { QueryState } from './queryState';

/** One state for a screen of several queries: it has data, or an error, when any of them does. */
export function mergeQueries(queries: QueryState<unknown>[]): QueryState<unknown> {
  return {
    currentData: queries.find(({ currentData }) => currentData !== undefined)?.currentData,
    error: queries.find(({ isError }) => isError)?.error,
    isError: queries.some(({ isError }) => isError),
    isFetching: queries.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
