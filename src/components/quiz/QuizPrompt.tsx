import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArabicName } from '@/components/names/ArabicName';
import { NameTranslation } from '@/components/names/NameTranslation';
import { PlayNameButton } from '@/components/names/PlayNameButton';
import { AppText } from '@/components/ui/AppText';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { SPACING } from '@/constants/layout';
import type { Name } from '@/content/types';
import type { QuizDirection } from '@/domain/records';
import { useContentLayout } from '@/hooks/useContentLayout';

interface QuizPromptProps {
  name: Name;
  direction: QuizDirection;
  isAnswered: boolean;
}

export function QuizPrompt({ name, direction, isAnswered }: QuizPromptProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, isShort } = useContentLayout();
  return (
    <HeroSurface testID="quiz-prompt" style={[styles.hero, isShort && styles.shortHero]}>
      <AppText variant="caption" color="onHeroSecondary" align="center">
        {t(`quiz.prompt.${direction}`)}
      </AppText>
      {direction === 'arToMeaning' ? (
        <>
          <ArabicName
            name={name}
            fontSize={isShort ? 38 : 62}
            maxWidth={contentWidth - 2 * SPACING.lg}
          />
          <View style={styles.line}>
            <AppText role="heading" variant="heading" color="onHero" style={styles.text}>
              {name.phonetic}
            </AppText>
            <PlayNameButton name={name} appearance="hero" />
          </View>
        </>
      ) : (
        <View style={[styles.meaning, { minHeight: isShort ? 64 : 132 }]}>
          <NameTranslation
            role="heading"
            name={name}
            variant="heading"
            color="onHero"
            align="center"
          />
        </View>
      )}
      {/* Before the answer, the sound would give it away. */}
      {direction === 'meaningToAr' && isAnswered && (
        <View style={styles.corner}>
          <PlayNameButton name={name} appearance="hero" />
        </View>
      )}
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', padding: SPACING.lg, marginBottom: SPACING.xs },
  shortHero: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, marginBottom: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
  meaning: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  corner: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
