import { Button } from '@/components/ui';
import { useT } from '@/i18n';

interface ShowMoreProps {
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

export function ShowMore({ query }: ShowMoreProps) {
  const t = useT();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t('plans.showMore')}
      variant="secondary"
      size="small"
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
