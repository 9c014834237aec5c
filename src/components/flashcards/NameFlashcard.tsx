import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArabicName } from '@/components/names/ArabicName';
import { NameTranslation } from '@/components/names/NameTranslation';
import { AppText } from '@/components/ui/AppText';
import { FlipView } from '@/components/ui/FlipView';
import { LocalizedText } from '@/components/ui/LocalizedText';
import { Star } from '@/components/ui/Star';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { getMeaning, getTranslation } from '@/content/names';
import type { Name } from '@/content/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStores, useLanguage } from '@/hooks/useAppStores';
import { useColors } from '@/hooks/useColors';
import { useContentLayout } from '@/hooks/useContentLayout';

import { CardFace } from './CardFace';

/** The paddings of a face and of its frame, on both sides. */
const FACE_INSET = 4 * SPACING.md;

function NameFront({ name }: { name: Name }): ReactElement {
  const { contentWidth, isShort } = useContentLayout();
  return (
    <View style={[styles.column, { gap: isShort ? 0 : SPACING.lg }]}>
      <Star size={44} stroke="heroAccent">
        <AppText variant="captionBold" color="heroAccent" maxFontScale={MAX_FONT_SCALE.none}>
          {name.id}
        </AppText>
      </Star>
      <ArabicName name={name} fontSize={isShort ? 64 : 84} maxWidth={contentWidth - FACE_INSET} />
      <AppText variant={isShort ? 'heading' : 'screenTitle'} color="onHero" align="center">
        {name.phonetic}
      </AppText>
    </View>
  );
}

function NameExplanation({ name, isOnHero }: { name: Name; isOnHero: boolean }): ReactElement {
  const colors = useColors();
  const language = useLanguage();
  const { contentWidth, isShort } = useContentLayout();
  const secondaryColor = isOnHero ? 'onHeroSecondary' : 'textSecondary';
  return (
    <View style={styles.column}>
      <ArabicName
        name={name}
        color={isOnHero ? 'heroAccent' : 'primary'}
        fontSize={isShort ? 32 : 54}
        maxWidth={contentWidth - FACE_INSET}
      />
      <AppText variant="bodySemiBold" color={secondaryColor} align="center">
        {name.phonetic}
      </AppText>
      <View
        style={[
          styles.rule,
          { backgroundColor: colors.accent, marginVertical: isShort ? SPACING.sm : SPACING.xl },
        ]}
      />
      <NameTranslation
        name={name}
        variant="heading"
        color={isOnHero ? 'onHero' : 'text'}
        align="center"
        style={styles.translation}
      />
      <LocalizedText
        language={language}
        variant={isShort ? 'caption' : 'body'}
        color={secondaryColor}
        align="center"
      >
        {getMeaning(name, language)}
      </LocalizedText>
    </View>
  );
}

/** The name on the front; a tap turns the card to its translation and meaning. */
export function QuestionCard({ name, isMoving }: { name: Name; isMoving: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isFlipped, setIsFlipped] = useState(false);
  useAnnouncement(isFlipped ? getTranslation(name, language) : name.phonetic);

  function flipCard(): void {
    if (!isMoving) setIsFlipped(!isFlipped);
  }

  return (
    <FlipView
      isFlipped={isFlipped}
      front={
        <CardFace
          name={name}
          isOnHero
          hint={t('flashcards.flipHint')}
          isHidden={isFlipped}
          onFlip={flipCard}
        >
          <NameFront name={name} />
        </CardFace>
      }
      back={
        <CardFace
          name={name}
          isOnHero={false}
          hint={t('flashcards.swipeHint')}
          isHidden={!isFlipped}
          onFlip={flipCard}
        >
          <NameExplanation name={name} isOnHero={false} />
        </CardFace>
      }
    />
  );
}

/** Presents a first-time name with its sound and meaning. */
export function IntroductionCard({ name }: { name: Name }): ReactElement {
  const { t } = useTranslation();
  const { playerStore } = useAppStores();

  useEffect(() => playerStore.getState().playClip(name.id), [name.id, playerStore]);

  return (
    <CardFace name={name} isOnHero hint={t('flashcards.introductionHint')}>
      <AppText variant="overline" color="heroAccent">
        {t('flashcards.introduction')}
      </AppText>
      <NameExplanation name={name} isOnHero />
    </CardFace>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', alignSelf: 'stretch' },
  rule: { width: 40, height: 2, borderRadius: 1 },
  translation: { marginBottom: SPACING.sm },
});
