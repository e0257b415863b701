import type { ComponentProps, ReactNode } from 'react';

import { NotFoundPage } from './NotFoundPage';
import { Page } from './Page';
import { QueryContent } from './QueryContent';

type Props<Item> = {
  /** Its data is null when the item does not exist. */
  query: ComponentProps<typeof QueryContent<Item | null>>['query'];
  itemName: string;
  children: (item: Item) => ReactNode;
};

/** For a route with an id: renders its page, or the loading, error or not-found page. */
export function ItemQueryPage<Item>({ query, itemName, children }: Props<Item>): ReactNode {
  if (query.data === null) return <NotFoundPage itemName={itemName} />;
  // A failed refetch keeps the page, so that a form does not lose what was typed.
  if (query.data !== undefined) return children(query.data);
  return (
    <Page>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Page>
  );
}
