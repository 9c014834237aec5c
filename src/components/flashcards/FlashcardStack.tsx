import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/layout';
import { getName } from '@/content/names';
import { type FlashcardSession, getCurrentCard } from '@/domain/flashcards';
import { useColors } from '@/hooks/useColors';

import { IntroductionCard, QuestionCard } from './NameFlashcard';
import { SwipeCard } from './SwipeCard';

interface FlashcardStackProps {
  session: FlashcardSession;
  pendingAnswer: boolean | null;
  onAnswer: (isKnown: boolean) => void;
}

/** The current card, above the edge of the next one. */
export function FlashcardStack({
  session,
  pendingAnswer,
  onAnswer,
}: FlashcardStackProps): ReactElement {
  const colors = useColors();
  const card = getCurrentCard(session);
  const hasNextCard = session.cardIndex < session.cards.length - 1;
  return (
    <View style={styles.area}>
      <View style={styles.stack}>
        {hasNextCard && (
          <View
            style={[
              styles.nextCard,
              { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          />
        )}
        {card && (
          <SwipeCard
            key={session.cardIndex}
            isAnswerable={card.kind === 'question'}
            pendingAnswer={pendingAnswer}
            onAnswer={onAnswer}
            renderContent={(isMoving) =>
              card.kind === 'question' ? (
                <QuestionCard name={getName(card.nameId)} isMoving={isMoving} />
              ) : (
                <IntroductionCard name={getName(card.nameId)} />
              )
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center', overflow: 'hidden', paddingVertical: SPACING.md },
  stack: { ...CONTENT_COLUMN, flex: 1, maxHeight: 680 },
  nextCard: {
    position: 'absolute',
    top: SPACING.xl,
    bottom: -10,
    left: 2 * SPACING.lg,
    right: 2 * SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.hero,
  },
});
