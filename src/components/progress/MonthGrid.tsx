import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TONES } from '@/components/ui/tones';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { getActionCount } from '@/domain/activity';
import { getMonthWeeks } from '@/domain/dates';
import type { ActivityDay } from '@/domain/records';
import { useColors } from '@/hooks/useColors';
import { formatActivityDay, formatDayOfMonth } from '@/locales/formatters';

function DayCell({ day, isToday }: { day: ActivityDay; isToday: boolean }): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES.primary;
  const isActive = day.actions > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={formatActivityDay(day)}
      style={[
        styles.day,
        isActive && { backgroundColor: colors[background] },
        isToday && { borderWidth: 2, borderColor: colors.accent },
      ]}
    >
      <AppText
        variant={isActive || isToday ? 'captionBold' : 'caption'}
        color={isActive ? foreground : 'textSecondary'}
        maxFontScale={MAX_FONT_SCALE.control}
      >
        {formatDayOfMonth(day.date)}
      </AppText>
    </View>
  );
}

interface MonthGridProps {
  monthStart: string;
  today: string;
  monthActivity: readonly ActivityDay[];
}

export function MonthGrid({ monthStart, today, monthActivity }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {[...t('calendar.weekdayInitials')].map((initial, index) => (
          <View key={index} style={styles.cell}>
            <AppText variant="small" color="textSecondary" maxFontScale={MAX_FONT_SCALE.title}>
              {initial}
            </AppText>
          </View>
        ))}
      </View>
      {getMonthWeeks(monthStart).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekdayIndex) => (
            <View key={weekdayIndex} style={styles.cell}>
              {date !== null && (
                <DayCell
                  day={{ date, actions: getActionCount(monthActivity, date) }}
                  isToday={date === today}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  day: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
