import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MODE_ICONS } from '@/components/learn/modeIcons';
import { SetupIntro } from '@/components/learn/SetupIntro';
import { SourcePicker } from '@/components/learn/SourcePicker';
import { StartFooter } from '@/components/learn/StartFooter';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { DEFAULT_QUIZ_SETTINGS, QUIZ_LENGTHS } from '@/domain/quiz';
import { QUIZ_DIRECTIONS } from '@/domain/records';
import { useNameSource } from '@/hooks/useNameSource';
import type { StackRouteProps } from '@/navigation/routes';

export function QuizSetupScreen({ navigation }: StackRouteProps<'QuizSetup'>): ReactElement {
  const { t } = useTranslation();
  const selection = useNameSource();
  const [direction, setDirection] = useState(DEFAULT_QUIZ_SETTINGS.direction);
  const [questionCount, setQuestionCount] = useState(DEFAULT_QUIZ_SETTINGS.questionCount);
  const { sourceIds } = selection;

  const footer = (
    <StartFooter
      sourceSize={sourceIds.length}
      lengthText={t('quiz.questionCount', { count: Math.min(questionCount, sourceIds.length) })}
      onStart={() => navigation.replace('Quiz', { sourceIds, direction, questionCount })}
    />
  );
  return (
    <StackScreen title={t('quiz.title')} footer={footer}>
      <SetupIntro icon={MODE_ICONS.quiz} text={t('quiz.intro')} />
      <SourcePicker {...selection} />
      <Section title={t('quiz.directionTitle')}>
        <SegmentedControl
          label={t('quiz.directionTitle')}
          options={QUIZ_DIRECTIONS.map((value) => ({ value, label: t(`quiz.direction.${value}`) }))}
          value={direction}
          onChange={setDirection}
        />
      </Section>
      <Section title={t('quiz.length')}>
        <SegmentedControl
          label={t('quiz.length')}
          options={QUIZ_LENGTHS.map((value) => ({ value, label: String(value) }))}
          value={questionCount}
          onChange={setQuestionCount}
        />
      </Section>
    </StackScreen>
  );
}
