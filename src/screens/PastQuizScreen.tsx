import type { ReactElement } from 'react';

import { QuizResults } from '@/components/quiz/QuizResults';
import type { StackScreenProps } from '@/navigation/routes';

export function PastQuizScreen({ route }: StackScreenProps<'PastQuiz'>): ReactElement {
  return <QuizResults result={route.params.result} />;
}
