import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveConfirmation } from '@/components/learn/LeaveConfirmation';
import { PairsGrid } from '@/components/pairs/PairsGrid';
import { PairsResults } from '@/components/pairs/PairsResults';
import { PairsStats } from '@/components/pairs/PairsStats';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { isGameFinished } from '@/domain/pairs';
import { usePairsGame } from '@/hooks/usePairsGame';
import type { StackRouteProps } from '@/navigation/routes';

export function PairsScreen({ navigation, route }: StackRouteProps<'Pairs'>): ReactElement {
  const { t } = useTranslation();
  const { level } = route.params;
  const { game, isNewBest, isSummaryVisible, flipCard } = usePairsGame(level);

  if (isSummaryVisible) {
    return (
      <PairsResults
        game={game}
        isNewBest={isNewBest}
        onReplay={() => navigation.replace('Pairs', { level })}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('pairs.gameTitle', { level })} exitKind="close" />
      <PairsStats game={game} />
      <PairsGrid game={game} onFlip={flipCard} />
      {!isGameFinished(game) && <LeaveConfirmation mode="pairs" />}
    </Screen>
  );
}
