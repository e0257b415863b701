import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

type Props<Data> = {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Renders a query's data or its failure. Reads take milliseconds, so a spinner would only flash. */
export function QueryContent<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.isError) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title="Couldn’t load this"
        message="Switchback couldn’t read from your phone’s storage. Nothing has been lost."
      >
        <ActionButton label="Retry" onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return query.data === undefined ? null : children(query.data);
}
