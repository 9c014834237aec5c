import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { NameTranslation } from '@/components/names/NameTranslation';
import { AppText } from '@/components/ui/AppText';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { getName, getTranslation } from '@/content/names';
import type { Name } from '@/content/types';
import type { QuizQuestion } from '@/domain/quiz';
import type { QuizDirection } from '@/domain/records';
import { useLanguage } from '@/hooks/useAppStores';
import { useContentLayout } from '@/hooks/useContentLayout';

import { type OptionStatus, QuizOption } from './QuizOption';
import { QuizPrompt } from './QuizPrompt';

/** Says which name, or which meaning, a wrong choice belongs to. */
function WrongChoiceNote({
  name,
  direction,
}: {
  name: Name;
  direction: QuizDirection;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <AppText variant="caption" color="textSecondary" align="center">
        {t(`quiz.wrongChoice.${direction}`, { phonetic: name.phonetic })}
      </AppText>
      {direction === 'meaningToAr' && <NameTranslation name={name} variant="captionBold" />}
    </View>
  );
}

interface QuizQuestionViewProps {
  question: QuizQuestion;
  direction: QuizDirection;
  chosenId: number | undefined;
  onChoose: (optionId: number) => void;
}

export function QuizQuestionView({
  question: { nameId, optionIds },
  direction,
  chosenId,
  onChoose,
}: QuizQuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isShort } = useContentLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const name = getName(nameId);
  const isAnswered = chosenId !== undefined;
  const isWrong = isAnswered && chosenId !== nameId;

  const texts = { phonetic: name.phonetic, translation: getTranslation(name, language) };
  const announcement = isAnswered
    ? t(isWrong ? 'quiz.announcement.wrong' : 'quiz.announcement.correct', texts)
    : t(`quiz.announcement.${direction}`, texts);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  function getOptionStatus(optionId: number): OptionStatus {
    if (!isAnswered) return 'open';
    if (optionId === nameId) return 'correct';
    return optionId === chosenId ? 'wrong' : 'locked';
  }

  function revealNote(): void {
    if (isWrong) scrollRef.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={revealNote}
      contentContainerStyle={[styles.content, { gap: isShort ? SPACING.sm : SPACING.md }]}
    >
      <QuizPrompt name={name} direction={direction} isAnswered={isAnswered} />
      {optionIds.map((optionId) => (
        <QuizOption
          key={optionId}
          name={getName(optionId)}
          direction={direction}
          status={getOptionStatus(optionId)}
          onPress={() => onChoose(optionId)}
        />
      ))}
      {isWrong && <WrongChoiceNote name={getName(chosenId)} direction={direction} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingTop: SPACING.sm },
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
});
