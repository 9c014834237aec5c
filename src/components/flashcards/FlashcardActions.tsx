import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SPACING } from '@/constants/layout';
import { useContentLayout } from '@/hooks/useContentLayout';

interface FlashcardActionsProps {
  isIntroduction: boolean;
  isLocked: boolean;
  canUndo: boolean;
  onAnswer: (isKnown: boolean) => void;
  onUndo: () => void;
}

export function FlashcardActions({
  isIntroduction,
  isLocked,
  canUndo,
  onAnswer,
  onUndo,
}: FlashcardActionsProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useContentLayout();
  const hasIcons = !isNarrow && !hasLargeText;
  const buttonProps = { isLocked, style: styles.button };
  return (
    <ScreenFooter hasSeparator={false}>
      <View style={styles.row}>
        {!isIntroduction && (
          <Button
            {...buttonProps}
            tone="accent"
            icon={hasIcons ? 'refresh' : undefined}
            label={t('flashcards.toReview')}
            onPress={() => onAnswer(false)}
          />
        )}
        <IconButton
          icon="arrow-undo-outline"
          label={t('flashcards.undo')}
          isDisabled={!canUndo}
          onPress={onUndo}
        />
        <Button
          {...buttonProps}
          icon={hasIcons && !isIntroduction ? 'checkmark' : undefined}
          label={t(isIntroduction ? 'common.continue' : 'flashcards.known')}
          onPress={() => onAnswer(true)}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
