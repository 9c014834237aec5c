import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { NamePicker } from '@/components/names/NamePicker';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppStores, useRecords } from '@/hooks/useAppStores';
import type { StackRouteProps } from '@/navigation/routes';

export function ReminderNameScreen({ navigation }: StackRouteProps<'ReminderName'>): ReactElement {
  const { t } = useTranslation();
  const { editReminder } = useAppStores().reminderStore.getState();
  const checkedNameId = useRecords((records) => records.reminder?.nameId ?? null);
  const pickName = useCallback((nameId: number) => editReminder({ nameId }), [editReminder]);

  function pickNextToLearn(): void {
    void editReminder({ nameId: null });
    navigation.goBack();
  }

  return (
    <NamePicker
      title={t('reminder.nameTitle')}
      checkedNameId={checkedNameId}
      onPick={pickName}
      header={
        <RowGroup>
          <ListRow
            icon="trending-up-outline"
            title={t('reminder.nextToLearn')}
            subtitle={t('reminder.nextToLearnHint')}
            isChecked={checkedNameId === null}
            onPress={pickNextToLearn}
          />
        </RowGroup>
      }
    />
  );
}
