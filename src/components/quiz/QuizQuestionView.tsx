import { type ComponentRef, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NameTranslation } from '@/components/names/NameTranslation';
import { AppText } from '@/components/ui/AppText';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { getName, getTranslation } from '@/content/names';
import type { Language, Name } from '@/content/types';
import { getOptionStatus, type QuizQuestion } from '@/domain/quiz';
import type { QuizDirection } from '@/domain/records';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage } from '@/hooks/useAppStores';
import { useContentLayout } from '@/hooks/useContentLayout';
import { i18n } from '@/locales/i18n';

import { QuizOption } from './QuizOption';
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

/** The question, then its outcome, which after a wrong choice explains both names. */
function getAnnouncement(
  name: Name,
  chosenId: number | undefined,
  direction: QuizDirection,
  language: Language,
): string {
  const texts = { phonetic: name.phonetic, translation: getTranslation(name, language) };
  if (chosenId === undefined) return i18n.t(`quiz.announcement.${direction}`, texts);
  if (chosenId === name.id) return i18n.t('quiz.announcement.correct');
  const chosenName = getName(chosenId);
  return i18n.t('quiz.announcement.wrong', {
    ...texts,
    chosenPhonetic: chosenName.phonetic,
    chosenTranslation: getTranslation(chosenName, language),
  });
}

interface QuizQuestionViewProps {
  question: QuizQuestion;
  direction: QuizDirection;
  chosenId: number | undefined;
  onChoose: (optionId: number) => void;
}

export function QuizQuestionView({
  question,
  direction,
  chosenId,
  onChoose,
}: QuizQuestionViewProps): ReactElement {
  const language = useLanguage();
  const { isShort } = useContentLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { nameId, optionIds } = question;
  const name = getName(nameId);
  const isAnswered = chosenId !== undefined;
  const isWrong = isAnswered && chosenId !== nameId;

  useAnnouncement(getAnnouncement(name, chosenId, direction, language));

  function scrollToNote(): void {
    if (isWrong) scrollRef.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToNote}
      contentContainerStyle={[styles.content, { gap: isShort ? SPACING.sm : SPACING.md }]}
    >
      <QuizPrompt name={name} direction={direction} isAnswered={isAnswered} />
      {optionIds.map((optionId) => (
        <QuizOption
          key={optionId}
          name={getName(optionId)}
          direction={direction}
          status={getOptionStatus(question, optionId, chosenId)}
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
