import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FlashcardActions } from '@/components/flashcards/FlashcardActions';
import { FlashcardResults } from '@/components/flashcards/FlashcardResults';
import { FlashcardStack } from '@/components/flashcards/FlashcardStack';
import { LeaveConfirmation } from '@/components/learn/LeaveConfirmation';
import { SessionHeader } from '@/components/learn/SessionHeader';
import { Screen } from '@/components/ui/Screen';
import { createFreeDeck, getCurrentCard } from '@/domain/flashcards';
import { useFlashcardSession } from '@/hooks/useFlashcardSession';
import type { StackRouteProps } from '@/navigation/routes';

export function FlashcardsScreen({
  navigation,
  route,
}: StackRouteProps<'Flashcards'>): ReactElement {
  const { t } = useTranslation();
  const { session, pendingAnswer, summary, canUndo, answerCard, undoAnswer } = useFlashcardSession(
    route.params.deck,
  );
  const title = t(session.kind === 'daily' ? 'daily.title' : 'flashcards.title');

  if (summary) {
    return (
      <FlashcardResults
        title={title}
        summary={summary}
        onReviewMissed={() =>
          navigation.replace('Flashcards', { deck: createFreeDeck(summary.missedIds, Math.random) })
        }
      />
    );
  }
  return (
    <Screen>
      <SessionHeader title={title} position={session.cardIndex + 1} total={session.cards.length} />
      <FlashcardStack session={session} pendingAnswer={pendingAnswer} onAnswer={answerCard} />
      <FlashcardActions
        isIntroduction={getCurrentCard(session)?.kind === 'introduction'}
        isLocked={pendingAnswer !== null}
        canUndo={canUndo}
        onAnswer={answerCard}
        onUndo={undoAnswer}
      />
      <LeaveConfirmation mode="flashcards" />
    </Screen>
  );
}
