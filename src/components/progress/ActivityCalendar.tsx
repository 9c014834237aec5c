import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { StatTiles } from '@/components/ui/StatTiles';
import { getFirstActiveDate, getMonthActivity } from '@/domain/activity';
import { getMonthStart } from '@/domain/dates';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRecords, useToday } from '@/hooks/useAppStores';
import { formatMonth } from '@/locales/formatters';

import { MonthGrid } from './MonthGrid';

/** One month at a time, from the first activity to today, with that month's totals. */
export function ActivityCalendar(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const activity = useRecords((records) => records.activity);
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(today, monthOffset);
  const monthActivity = getMonthActivity(activity, monthStart);
  const dayCount = monthActivity.length;
  const actionCount = monthActivity.reduce((sum, day) => sum + day.actions, 0);
  useAnnouncement(formatMonth(monthStart));

  return (
    <>
      <Card>
        <View style={styles.header}>
          <IconButton
            icon="chevron-back"
            size="small"
            label={t('calendar.previousMonth')}
            isDisabled={monthStart <= getFirstActiveDate(activity, today)}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <AppText
            role="heading"

            variant="cardTitle"
            align="center"
            style={styles.month}
          >
            {formatMonth(monthStart)}
          </AppText>
          <IconButton
            icon="chevron-forward"
            size="small"
            label={t('calendar.nextMonth')}
            isDisabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </View>
        <MonthGrid monthStart={monthStart} today={today} monthActivity={monthActivity} />
      </Card>
      <StatTiles
        stats={[
          { value: dayCount, label: t('calendar.activeDays', { count: dayCount }) },
          { value: actionCount, label: t('calendar.activities', { count: actionCount }) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
});
