import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlipView } from '@/components/ui/FlipView';
import { Star } from '@/components/ui/Star';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { getCardText, type PairsCard, type PairsCardStatus } from '@/domain/pairs';
import { useLanguage } from '@/hooks/useAppStores';
import { useColors } from '@/hooks/useColors';

import { PairsCardText } from './PairsCardText';

interface PairsCardViewProps {
  width: number;
  height: number;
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
            <PairsCardText card={card} isMatched={isMatched} width={width} height={height} />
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
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
