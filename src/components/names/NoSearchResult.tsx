import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoSearchResult({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
      action={{ label: t('search.clear'), onPress: onClear }}
    />
  );
}
