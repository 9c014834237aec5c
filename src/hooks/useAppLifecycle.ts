import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getMillisecondsUntilMidnight, toLocalDate } from '@/domain/dates';

import { useAppStores } from './useAppStores';

/** Refreshes the date and the reminder on launch and in the foreground, and the date at midnight. */
export function useAppLifecycle(): void {
  const { clockStore, reminderStore } = useAppStores();

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshDate(): void {
      const now = new Date();
      clockStore.setState({ today: toLocalDate(now) });
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshDate, getMillisecondsUntilMidnight(now));
    }

    function handleForeground(): void {
      clockStore.setState({ isForeground: true });
      refreshDate();
      void reminderStore.getState().synchronizeSchedule();
    }

    handleForeground();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        handleForeground();
      } else {
        clockStore.setState({ isForeground: false });
      }
    });

    return () => {
      subscription.remove();
      clearTimeout(midnightTimer);
    };
  }, [clockStore, reminderStore]);
}
