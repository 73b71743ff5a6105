import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useT } from '../i18n';
import { linkTo, type ScreenName } from '../layout/place';
import { Button } from './Button';
import { Loaded } from './Loaded';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  screen: ScreenName;
  openId: string | undefined;
  empty: ReactNode;
  describe: (item: Item) => { title: string; detail: string; badge: ReactNode };
}

export function PagedList<Item extends { id: string }>({
  query,
  screen,
  openId,
  empty,
  describe,
}: PagedListProps<Item>) {
  const t = useT();

  function row(item: Item) {
    const { title, detail, badge } = describe(item);
    return (
      <li key={item.id}>
        <a
          href={linkTo(screen, item.id)}
          aria-current={item.id === openId}
          className="flex items-center gap-item rounded-panel p-3 hover:bg-well aria-[current=true]:bg-well"
        >
          <span className="min-w-0 grow">
            <span className="line-clamp-2 break-words font-body-medium">{title}</span>
            <span className="block text-note text-ink-quiet">{detail}</span>
          </span>
          {badge}
        </a>
      </li>
    );
  }

  return (
    <Loaded query={query}>
      {({ pages }) =>
        pages[0]?.items.length ? (
          <>
            <ul className="flex flex-col gap-1">{pages.flatMap((page) => page.items.map(row))}</ul>
            {query.hasNextPage && (
              <Button
                className="mt-3 w-full"
                busy={query.isFetchingNextPage}
                onClick={() => void query.fetchNextPage()}
              >
                {t('console.showMore')}
              </Button>
            )}
          </>
        ) : (
          empty
        )
      }
    </Loaded>
  );
}
