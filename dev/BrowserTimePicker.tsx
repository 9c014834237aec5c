import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import type { TimePickerProps } from '@/services/appServices';

interface WheelProps {
  label: string;
  value: number;
  step: number;
  limit: number;
  onChange: (value: number) => void;
}

function Wheel({ label, value, step, limit, onChange }: WheelProps): ReactElement {
  return (
    <View style={styles.wheel}>
      <IconButton
        icon="chevron-up"
        label={`Augmenter ${label}`}
        onPress={() => onChange((value + step) % limit)}
      />
      <AppText variant="figure">{String(value).padStart(2, '0')}</AppText>
      <IconButton
        icon="chevron-down"
        label={`Diminuer ${label}`}
        onPress={() => onChange((value - step + limit) % limit)}
      />
    </View>
  );
}

/** Stands in for the phone's time picker. */
export function BrowserTimePicker({
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [hour, setHour] = useState(initialTime.hour);
  const [minute, setMinute] = useState(initialTime.minute);
  return (
    <Dialog
      icon="time-outline"
      title={t('reminder.timeTitle')}
      confirm={{ label: t('common.confirm'), onPress: () => onConfirm({ hour, minute }) }}
      dismiss={{ label: t('common.cancel'), onPress: onCancel }}
    >
      <View style={styles.wheels}>
        <Wheel label="l’heure" value={hour} step={1} limit={24} onChange={setHour} />
        <AppText variant="figure">:</AppText>
        <Wheel label="les minutes" value={minute} step={5} limit={60} onChange={setMinute} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  wheel: { alignItems: 'center', gap: SPACING.xs },
});
