import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { getWeekActivity } from '@/domain/activity';
import { useRecords, useToday } from '@/hooks/useAppStores';
import { useColors } from '@/hooks/useColors';
import { formatActivityDay, formatWeekdayInitial } from '@/locales/formatters';

/** The last seven days, ending with today. */
export function ActivityStrip({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const activity = useRecords((records) => records.activity);
  return (
    <View role="group" aria-label={t('progress.week')} style={styles.strip}>
      {getWeekActivity(activity, today).map((day) => {
        const isActive = day.actions > 0;
        const isToday = day.date === today;
        return (
          <Touchable
            key={day.date}
            aria-label={formatActivityDay(day)}
            onPress={onPress}
            style={styles.day}
          >
            <View
              style={[
                styles.circle,
                { backgroundColor: isActive ? colors.primary : colors.surfaceMuted },
                isToday && { borderWidth: 2, borderColor: colors.primary },
              ]}
            >
              {isActive && <Icon name="checkmark" color="onPrimary" size={18} />}
            </View>
            <AppText
              variant={isToday ? 'captionBold' : 'caption'}
              color={isToday ? 'text' : 'textSecondary'}
              maxFontScale={MAX_FONT_SCALE.title}
            >
              {formatWeekdayInitial(day.date)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
