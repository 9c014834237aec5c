import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NameTranslation } from '@/components/names/NameTranslation';
import { AppText } from '@/components/ui/AppText';
import { Star } from '@/components/ui/Star';
import { RADIUS, SPACING } from '@/constants/layout';
import { getName } from '@/content/names';
import { useColors } from '@/hooks/useColors';
import { formatTime } from '@/locales/formatters';
import type { TimeOfDay } from '@/services/appServices';

interface NotificationPreviewProps {
  nameId: number;
  time: TimeOfDay;
}

export function NotificationPreview({ nameId, time }: NotificationPreviewProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const name = getName(nameId);
  return (
    <View
      accessible
      testID="notification-preview"
      style={[styles.preview, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.appIcon, { backgroundColor: colors.hero }]}>
        <Star size={28} stroke="heroAccent">
          <Star size={13} fill="heroAccent" />
        </Star>
      </View>
      <View style={styles.texts}>
        <AppText variant="small" color="textSecondary">
          {t('reminder.preview', { time: formatTime(time) })}
        </AppText>
        <AppText variant="label">{t('reminder.notificationTitle')}</AppText>
        <View style={styles.body}>
          <AppText variant="caption">{name.phonetic} · </AppText>
          <NameTranslation name={name} variant="caption" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  appIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  texts: { flex: 1 },
  body: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
