import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryHero } from '@/components/learn/SummaryHero';
import { SummaryScreen } from '@/components/learn/SummaryScreen';
import { NameSection } from '@/components/names/NameSection';
import { Icon } from '@/components/ui/Icon';
import { Star } from '@/components/ui/Star';
import { StatTiles } from '@/components/ui/StatTiles';
import { findPairsBest } from '@/domain/gameResults';
import { getPairsResult, type PairsGame } from '@/domain/pairs';
import { useRecords } from '@/hooks/useAppStores';
import { formatDuration, formatPairsBest } from '@/locales/formatters';

interface PairsResultsProps {
  game: PairsGame;
  isNewBest: boolean;
  onReplay: () => void;
}

export function PairsResults({ game, isNewBest, onReplay }: PairsResultsProps): ReactElement {
  const { t } = useTranslation();
  const { level, moves, seconds } = getPairsResult(game);
  const best = useRecords((records) => findPairsBest(records.pairsBests, level));
  return (
    <SummaryScreen
      title={t('pairs.gameTitle', { level })}
      action={{ label: t('pairs.replay'), onPress: onReplay }}
    >
      <SummaryHero
        title={t(isNewBest ? 'pairs.newBest' : 'pairs.finished')}
        message={formatPairsBest(best)}
      >
        <Star size={88} fill={isNewBest ? 'heroAccent' : 'heroDeep'} stroke="heroAccent">
          <Icon
            name={isNewBest ? 'trophy' : 'checkmark-done'}
            color={isNewBest ? 'onHeroAccent' : 'heroAccent'}
            size={34}
          />
        </Star>
      </SummaryHero>
      <StatTiles
        stats={[
          { value: moves, label: t('pairs.moves') },
          { value: formatDuration(seconds), label: t('pairs.time') },
        ]}
      />
      <NameSection title={t('pairs.playedNames')} nameIds={game.matchedIds} />
    </SummaryScreen>
  );
}
