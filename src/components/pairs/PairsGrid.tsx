import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, HEADER_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { getCardStatus, type PairsGame } from '@/domain/pairs';
import type { PairsLevel } from '@/domain/records';
import { useContentLayout } from '@/hooks/useContentLayout';

import { PairsCardView } from './PairsCardView';
import { PAIRS_STATS_HEIGHT } from './PairsStats';

/** Eight pairs take two columns: in four, a word as long as "Miséricordieux" would break. */
const COLUMN_COUNTS: Record<PairsLevel, number> = { 4: 2, 6: 3, 8: 2 };
const GAP = 6;
const MAX_CARD_HEIGHT = 200;

interface PairsGridProps {
  game: PairsGame;
  onFlip: (cardIndex: number) => void;
}

/** Fills the screen below the counters. It scrolls only where a card would be too small to tap. */
export function PairsGrid({ game, onFlip }: PairsGridProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { contentWidth } = useContentLayout();

  const columnCount = COLUMN_COUNTS[game.level];
  const rowCount = game.cards.length / columnCount;
  const paddingBottom = Math.max(insets.bottom, SPACING.md);
  const gridHeight = windowHeight - insets.top - HEADER_HEIGHT - PAIRS_STATS_HEIGHT - paddingBottom;
  const cardWidth = Math.floor((contentWidth - GAP * (columnCount - 1)) / columnCount);
  const fittingHeight = Math.floor((gridHeight - GAP * (rowCount - 1)) / rowCount);
  const cardHeight = Math.min(MAX_CARD_HEIGHT, Math.max(MIN_TOUCH_SIZE, fittingHeight));

  return (
    <ScrollView
      testID="pairs-grid"
      bounces={false}
      contentContainerStyle={[styles.grid, { paddingBottom }]}
    >
      {game.cards.map((card, cardIndex) => (
        <PairsCardView
          key={cardIndex}
          card={card}
          cardIndex={cardIndex}
          status={getCardStatus(game, cardIndex)}
          width={cardWidth}
          height={cardHeight}
          onFlip={onFlip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP,
  },
});
