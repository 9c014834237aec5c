import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArabicName } from '@/components/names/ArabicName';
import { NameTranslation } from '@/components/names/NameTranslation';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { getTranslation } from '@/content/names';
import type { Name } from '@/content/types';
import type { OptionStatus } from '@/domain/quiz';
import type { QuizDirection } from '@/domain/records';
import { useLanguage } from '@/hooks/useAppStores';
import { useColors } from '@/hooks/useColors';
import { useContentLayout } from '@/hooks/useContentLayout';

const APPEARANCES = {
  open: { background: 'surface', border: 'border', text: 'text', icon: null },
  locked: { background: 'surface', border: 'border', text: 'textSecondary', icon: null },
  correct: {
    background: 'successSoft',
    border: 'success',
    text: 'success',
    icon: 'checkmark-circle',
  },
  wrong: { background: 'errorSoft', border: 'error', text: 'error', icon: 'close-circle' },
} as const;

interface QuizOptionProps {
  name: Name;
  direction: QuizDirection;
  status: OptionStatus;
  onPress: () => void;
}

export function QuizOption({ name, direction, status, onPress }: QuizOptionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const { contentWidth, isShort, hasLargeText } = useContentLayout();
  const { background, border, text, icon } = APPEARANCES[status];
  const showsMeaning = direction === 'arToMeaning';
  const optionText = showsMeaning ? getTranslation(name, language) : name.phonetic;
  const isGraded = status === 'correct' || status === 'wrong';

  return (
    <Touchable
      testID="quiz-option"
      aria-label={isGraded ? `${optionText}, ${t(`quiz.option.${status}`)}` : optionText}
      accessibilityLanguage={showsMeaning && !isGraded ? language : undefined}
      disabled={status !== 'open'}
      onPress={onPress}
      style={[
        styles.option,
        isShort && styles.shortOption,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {showsMeaning ? (
        <NameTranslation name={name} variant="bodySemiBold" color={text} style={styles.text} />
      ) : (
        <View style={[styles.text, hasLargeText ? styles.stackedName : styles.inlineName]}>
          <AppText variant="bodySemiBold" color={text} style={!hasLargeText && styles.text}>
            {name.phonetic}
          </AppText>
          <ArabicName
            name={name}
            color={status === 'open' ? 'primary' : text}
            fontSize={isShort ? 23 : 27}
            maxWidth={contentWidth * (hasLargeText ? 0.75 : 0.45)}
          />
        </View>
      )}
      <View style={styles.mark}>{icon && <Icon name={icon} color={text} size={24} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  shortOption: { minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
  inlineName: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedName: { alignItems: 'flex-start' },
  mark: { width: 24 },
});
