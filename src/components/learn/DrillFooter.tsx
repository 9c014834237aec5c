import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SPACING } from '@/constants/layout';
import { createFreeDeck } from '@/domain/flashcards';
import { DEFAULT_QUIZ_SETTINGS } from '@/domain/quiz';
import { useContentLayout } from '@/hooks/useContentLayout';

import { MODE_ICONS } from './modeIcons';

/** Starts flashcards or a quiz on the listed names, without a setup screen. */
export function DrillFooter({ nameIds }: { nameIds: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText } = useContentLayout();
  return (
    <ScreenFooter>
      <View style={styles.row}>
        <Button
          icon={hasLargeText ? undefined : MODE_ICONS.flashcards}
          label={t('flashcards.title')}
          onPress={() =>
            navigation.navigate('Flashcards', { deck: createFreeDeck(nameIds, Math.random) })
          }
          style={styles.button}
        />
        <Button
          tone="soft"
          icon={hasLargeText ? undefined : MODE_ICONS.quiz}
          label={t('quiz.title')}
          onPress={() =>
            navigation.navigate('Quiz', { ...DEFAULT_QUIZ_SETTINGS, sourceIds: nameIds })
          }
          style={styles.button}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  button: { flexGrow: 1, flexBasis: '40%' },
});
