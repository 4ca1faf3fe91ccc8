import { useCallback, useMemo, useState } from 'react';
import { useLoaded } from '../corpus/hooks.js';

export const PAGE_SIZE = 50;

/** A long list that is read a page at a time. `loadPage(offset)` is memoised; give the list a new key with it. */
export const usePages = (loadPage, total) => {
  const [count, setCount] = useState(1);
  const pageAt = useMemo(() => {
    const pages = [];
    return (page) => (pages[page] ??= loadPage(page * PAGE_SIZE));
  }, [loadPage]);
  const items = useLoaded(
    useCallback(
      async () => (await Promise.all(Array.from({ length: count }, (_, page) => pageAt(page)))).flat(),
      [pageAt, count],
    ),
  );
  const loadMore = () => items?.length < total && setCount(items.length / PAGE_SIZE + 1);
  return { items, loadMore };
};
