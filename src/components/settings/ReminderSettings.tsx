import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Switch } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ControlRow, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { getName } from '@/content/names';
import { DEFAULT_REMINDER } from '@/domain/reminder';
import { useAppStores, useRecords } from '@/hooks/useAppStores';
import { useColors } from '@/hooks/useColors';
import { formatTime } from '@/locales/formatters';
import type { TimeOfDay } from '@/services/appServices';

import { NotificationPreview } from './NotificationPreview';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { reminderStore, services } = useAppStores();
  const { problem, scheduledNameId, turnOn, turnOff, editReminder, removeReminder } =
    useStore(reminderStore);
  const storedReminder = useRecords((records) => records.reminder);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const { enabled, hour, minute, nameId } = storedReminder ?? DEFAULT_REMINDER;
  // The browser preview's Switch takes the colour of a checked thumb under a second name.
  const thumbColors = { thumbColor: colors.onHero, activeThumbColor: colors.onHero };

  function confirmTime(time: TimeOfDay): void {
    setIsPickingTime(false);
    void editReminder(time);
  }

  return (
    <>
      {problem && (
        <Notice message={t(`reminder.problem.${problem}`)}>
          <Button label={t('reminder.openSettings')} onPress={() => Linking.openSettings()} />
        </Notice>
      )}
      <RowGroup>
        <ControlRow icon="notifications-outline" title={t('reminder.notificationTitle')}>
          <Switch
            accessibilityLabel={t('reminder.title')}
            value={enabled}
            onValueChange={(isOn) => (isOn ? turnOn() : turnOff())}
            trackColor={{ false: colors.borderStrong, true: colors.primary }}
            ios_backgroundColor={colors.borderStrong}
            {...thumbColors}
          />
        </ControlRow>
        <ListRow
          icon="time-outline"
          title={t('reminder.time')}
          value={formatTime({ hour, minute })}
          onPress={() => setIsPickingTime(true)}
        />
        <ListRow
          icon="book-outline"
          title={t('reminder.name')}
          value={nameId === null ? t('reminder.nextToLearn') : getName(nameId).phonetic}
          onPress={() => navigation.navigate('ReminderName')}
        />
        {storedReminder && (
          <ListRow
            icon="notifications-off-outline"
            title={t('reminder.remove')}
            isDestructive
            onPress={removeReminder}
          />
        )}
      </RowGroup>
      {enabled && scheduledNameId !== null && (
        <NotificationPreview nameId={scheduledNameId} time={{ hour, minute }} />
      )}
      {isPickingTime && (
        <services.TimePicker
          initialTime={{ hour, minute }}
          onConfirm={confirmTime}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
