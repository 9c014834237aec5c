import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveConfirmation } from '@/components/learn/LeaveConfirmation';
import { SessionHeader } from '@/components/learn/SessionHeader';
import { QuizQuestionView } from '@/components/quiz/QuizQuestionView';
import { QuizResults } from '@/components/quiz/QuizResults';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useQuizSession } from '@/hooks/useQuizSession';
import type { StackRouteProps } from '@/navigation/routes';

export function QuizScreen({ route }: StackRouteProps<'Quiz'>): ReactElement | null {
  const { t } = useTranslation();
  const { questions, questionIndex, chosenIds, summary, chooseOption, showNextQuestion } =
    useQuizSession(route.params);
  const question = questions[questionIndex];
  const chosenId = chosenIds[questionIndex];

  if (!question) {
    return summary && <QuizResults {...summary} />;
  }
  return (
    <Screen>
      <SessionHeader
        title={t('quiz.title')}
        position={questionIndex + 1}
        total={questions.length}
      />
      <QuizQuestionView
        key={questionIndex}
        question={question}
        direction={route.params.direction}
        chosenId={chosenId}
        onChoose={chooseOption}
      />
      <ScreenFooter hasSeparator={false}>
        <Button
          label={t('quiz.next')}
          isDisabled={chosenId === undefined}
          onPress={showNextQuestion}
        />
      </ScreenFooter>
      {!summary && <LeaveConfirmation mode="quiz" />}
    </Screen>
  );
}
