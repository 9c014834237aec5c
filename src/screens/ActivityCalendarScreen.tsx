import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityCalendar } from '@/components/progress/ActivityCalendar';
import { StreakCard } from '@/components/progress/StreakCard';
import { AppText } from '@/components/ui/AppText';
import { StackScreen } from '@/components/ui/StackScreen';

export function ActivityCalendarScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('calendar.title')}>
      <StreakCard hasStrip={false} />
      <ActivityCalendar />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('calendar.explanation')}
      </AppText>
    </StackScreen>
  );
}
