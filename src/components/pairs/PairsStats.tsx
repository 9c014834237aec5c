import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/layout';
import { getElapsedMs, type PairsGame, type PairsTimer } from '@/domain/pairs';
import { formatDuration } from '@/locales/formatters';

export const PAIRS_STATS_HEIGHT = 46;

const TICK_MS = 250;

/** Holds the ticking state, so that a tick re-renders nothing else. */
function ElapsedTime({ timer }: { timer: PairsTimer }): ReactElement {
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    function updateSeconds(): void {
      setSeconds(Math.floor(getElapsedMs(timer, Date.now()) / 1000));
    }
    updateSeconds();
    const interval = timer.runningSince === null ? undefined : setInterval(updateSeconds, TICK_MS);
    return () => clearInterval(interval);
  }, [timer]);

  return <Chip icon="time-outline" label={formatDuration(seconds)} />;
}

export function PairsStats({ game }: { game: PairsGame }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stats}>
      <Chip icon="swap-horizontal" label={t('pairs.moveCount', { count: game.moveCount })} />
      <ElapsedTime timer={game.timer} />
      <Chip icon="checkmark-done" label={`${game.matchedIds.length}/${game.level}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  stats: {
    height: PAIRS_STATS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
