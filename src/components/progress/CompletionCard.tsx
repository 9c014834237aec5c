import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { NAME_COUNT } from '@/content/names';
import { useMasteredCount } from '@/hooks/useMasteredCount';

/** Appears once all the names are mastered. */
export function CompletionCard(): ReactElement | null {
  const { t } = useTranslation();
  const isComplete = useMasteredCount() === NAME_COUNT;
  return isComplete ? (
    <EmptyState
      icon="ribbon"
      title={t('progress.completeTitle')}
      message={t('progress.completeMessage')}
    />
  ) : null;
}
