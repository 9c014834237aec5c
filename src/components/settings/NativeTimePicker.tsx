import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import type { TimeOfDay, TimePickerProps } from '@/services/appServices';

/** A fixed day without a clock change, on which every time exists. */
function toDate({ hour, minute }: TimeOfDay): Date {
  return new Date(2025, 0, 15, hour, minute);
}

function toTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getHours(), minute: date.getMinutes() };
}

/** Android shows its own dialog. */
function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): null {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: toDate(initialTime),
      positiveButton: { label: t('common.confirm') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onConfirm(toTimeOfDay(date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

/** iOS provides only the wheels, which the French locale sets to 24 hours. */
function IosTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => toDate(initialTime));
  return (
    <Dialog
      icon="time-outline"
      title={t('reminder.timeTitle')}
      confirm={{ label: t('common.confirm'), onPress: () => onConfirm(toTimeOfDay(date)) }}
      dismiss={{ label: t('common.cancel'), onPress: onCancel }}
    >
      <DateTimePicker
        mode="time"
        display="spinner"
        locale="fr-FR"
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.wheels}
      />
    </Dialog>
  );
}

export const NativeTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
