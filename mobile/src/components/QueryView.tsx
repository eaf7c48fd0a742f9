import type { ReactNode } from 'react';

import type { QueryState } from '../store/queryState';
import { QueryFallback } from './QueryFallback';
import type { QueryFallbackProps } from './QueryFallback';

interface QueryViewProps<TData> extends QueryFallbackProps {
  query: QueryState<TData>;
  children: (data: TData) => ReactNode;
}

/** Renders the query's data whenever there is some, so a failed refresh never replaces it. */
export function QueryView<TData>({ children, ...fallbackProps }: QueryViewProps<TData>): ReactNode {
  const { currentData } = fallbackProps.query;
  return currentData === undefined ? <QueryFallback {...fallbackProps} /> : children(currentData);
}
