import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DelayedSpinner } from './DelayedSpinner';
import { LoadError } from './LoadError';

interface QueryViewProps<Result> {
  query: UseQueryResult<Result>;
  children: (result: Result) => ReactNode;
}

/** Renders a query's loading state, its error state or its result. */
export function QueryView<Result>({ query, children }: QueryViewProps<Result>): ReactNode {
  if (query.isError) return <LoadError onRetry={() => void query.refetch()} />;
  if (query.isPending) return <DelayedSpinner />;
  return children(query.data);
}
