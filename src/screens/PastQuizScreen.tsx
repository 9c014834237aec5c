import type { ReactElement } from 'react';

import { QuizResults } from '@/components/quiz/QuizResults';
import type { StackRouteProps } from '@/navigation/routes';

export function PastQuizScreen({ route }: StackRouteProps<'PastQuiz'>): ReactElement {
  return <QuizResults result={route.params.result} />;
}
