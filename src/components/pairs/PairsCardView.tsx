import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArabicName } from '@/components/names/ArabicName';
import { NameTranslation } from '@/components/names/NameTranslation';
import { AppText } from '@/components/ui/AppText';
import { FlipView } from '@/components/ui/FlipView';
import { Star } from '@/components/ui/Star';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { getName } from '@/content/names';
import { getCardText, type PairsCard, type PairsCardStatus } from '@/domain/pairs';
import { useLanguage } from '@/hooks/useAppStores';
import { useColors } from '@/hooks/useColors';

/** Below this width, "Miséricordieux" fits only in the small preset. */
const NARROW_CARD_WIDTH = 104;
const WIDE_CARD_WIDTH = 130;
const FLAT_CARD_HEIGHT = 84;

interface CardSize {
  width: number;
  height: number;
}

interface CardTextProps extends CardSize {
  card: PairsCard;
  isMatched: boolean;
}

function CardText({ card, isMatched, width, height }: CardTextProps): ReactElement {
  const name = getName(card.nameId);
  const isFlat = height < FLAT_CARD_HEIGHT;
  const isWide = width >= WIDE_CARD_WIDTH;
  const textProps = {
    color: isMatched ? 'success' : 'text',
    align: 'center',
    maxFontSizeMultiplier: isWide && !isFlat ? MAX_FONT_SCALE.control : MAX_FONT_SCALE.none,
  } as const;

  if (card.side === 'meaning') {
    const compactVariant = width < NARROW_CARD_WIDTH ? 'small' : 'captionBold';
    return (
      <NameTranslation
        name={name}
        variant={isWide && !isFlat ? 'label' : compactVariant}
        {...textProps}
      />
    );
  }
  return (
    <>
      <ArabicName
        name={name}
        fontSize={Math.min(36, Math.floor((height - 2 * SPACING.sm) / 1.9), width / 4)}
        minFontSize={16}
        maxWidth={width - SPACING.sm}
        {...textProps}
      />
      <AppText variant="small" {...textProps}>
        {name.phonetic}
      </AppText>
    </>
  );
}

interface PairsCardViewProps extends CardSize {
  card: PairsCard;
  cardIndex: number;
  status: PairsCardStatus;
  onFlip: (cardIndex: number) => void;
}

export const PairsCardView = memo(function PairsCardView({
  card,
  cardIndex,
  status,
  width,
  height,
  onFlip,
}: PairsCardViewProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const isMatched = status === 'matched';
  const starSize = Math.min(48, height * 0.62);
  const openStyle = isMatched
    ? { backgroundColor: colors.successSoft, borderColor: colors.success }
    : { backgroundColor: colors.surface, borderColor: colors.accent };

  return (
    <Touchable
      testID="pairs-card"
      aria-label={t(`pairs.card.${status}`, {
        position: cardIndex + 1,
        text: getCardText(card, language),
      })}
      disabled={isMatched}
      onPress={() => onFlip(cardIndex)}
      style={{ width, height }}
    >
      <FlipView
        isFlipped={status !== 'faceDown'}
        front={
          <View style={[styles.face, { backgroundColor: colors.hero, borderColor: colors.hero }]}>
            <Star size={starSize} stroke="heroAccent">
              <Star size={starSize * 0.42} fill="heroAccent" />
            </Star>
          </View>
        }
        back={
          <View style={[styles.face, openStyle]}>
            <CardText card={card} isMatched={isMatched} width={width} height={height} />
          </View>
        }
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
