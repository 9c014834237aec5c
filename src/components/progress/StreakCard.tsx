import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useCurrentStreak, useRecords } from '@/hooks/useAppStores';

import { ActivityStrip } from './ActivityStrip';

/** The current and best streak. With `hasStrip`, it shows the week and opens the calendar. */
export function StreakCard({ hasStrip }: { hasStrip: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useCurrentStreak();
  const best = useRecords((records) => records.streak.best);
  const title = t('progress.streak', { count: current });
  const subtitle = best > 0 ? t('progress.bestStreak', { count: best }) : t('progress.noStreak');
  const summary = (
    <>
      {current > 0 ? (
        <IconTile icon="flame" tone="accent" />
      ) : (
        <IconTile icon="flame-outline" tone="muted" />
      )}
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </>
  );

  if (!hasStrip) {
    return <Card style={styles.summary}>{summary}</Card>;
  }
  return (
    <Card>
      <Touchable
        aria-label={`${title}, ${subtitle}, ${t('calendar.open')}`}
        onPress={() => navigation.navigate('ActivityCalendar')}
        style={styles.summary}
      >
        {summary}
        <Icon name="calendar-outline" color="primary" size={22} />
      </Touchable>
      <ActivityStrip onPress={() => navigation.navigate('ActivityCalendar')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
