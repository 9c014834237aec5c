import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DrillFooter } from '@/components/learn/DrillFooter';
import { NameList } from '@/components/names/NameList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { createNameItems } from '@/domain/nameList';
import { getNameIdsInState } from '@/domain/progressSummary';
import { MASTERY_STATES } from '@/domain/records';
import { useRecords } from '@/hooks/useAppStores';
import { useOpenName } from '@/hooks/useOpenName';
import type { StackRouteProps } from '@/navigation/routes';

export function NamesByStateScreen({ route }: StackRouteProps<'NamesByState'>): ReactElement {
  const { t } = useTranslation();
  const openName = useOpenName();
  const [masteryState, setMasteryState] = useState(route.params.masteryState);
  const progress = useRecords((records) => records.progress);
  const nameIds = getNameIdsInState(progress, masteryState);

  return (
    <Screen>
      <ScreenHeader title={t(`mastery.title.${masteryState}`, { count: nameIds.length })} />
      <NameList
        items={createNameItems(nameIds)}
        onPressName={openName}
        header={
          <SegmentedControl
            label={t('mastery.label')}
            options={MASTERY_STATES.map((value) => ({ value, label: t(`mastery.group.${value}`) }))}
            value={masteryState}
            onChange={setMasteryState}
          />
        }
        emptyState={
          <EmptyState
            icon="book-outline"
            title={t(`mastery.empty.${masteryState}.title`)}
            message={t(`mastery.empty.${masteryState}.message`)}
          />
        }
        bottomPadding={SPACING.lg}
      />
      {nameIds.length > 0 && <DrillFooter nameIds={nameIds} />}
    </Screen>
  );
}
