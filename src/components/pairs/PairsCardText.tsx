import type { ReactElement } from 'react';

import { ArabicName } from '@/components/names/ArabicName';
import { NameTranslation } from '@/components/names/NameTranslation';
import { AppText } from '@/components/ui/AppText';
import { ARABIC_PRESETS, MAX_FONT_SCALE, TEXT_PRESETS } from '@/constants/typography';
import { getName } from '@/content/names';
import type { PairsCard } from '@/domain/pairs';

/** From the largest card to the smallest. In each, "Miséricordieux" fits on one line. */
const LAYOUTS = [
  { minWidth: 150, minHeight: 100, meaning: 'bodySemiBold', phonetic: 'captionBold', padding: 10 },
  { minWidth: 110, minHeight: 60, meaning: 'captionBold', phonetic: 'small', padding: 6 },
  { minWidth: 0, minHeight: 0, meaning: 'small', phonetic: 'small', padding: 3 },
] as const;

const MAX_NAME_FONT_SIZE = 36;
const MIN_NAME_FONT_SIZE = 16;

interface PairsCardTextProps {
  card: PairsCard;
  isMatched: boolean;
  width: number;
  height: number;
}

/** The open face of a card. Its text follows the size of the card, not the system text scale. */
export function PairsCardText({
  card,
  isMatched,
  width,
  height,
}: PairsCardTextProps): ReactElement {
  const name = getName(card.nameId);
  const color = isMatched ? 'success' : 'text';
  const { meaning, phonetic, padding } =
    LAYOUTS.find(({ minWidth, minHeight }) => width >= minWidth && height >= minHeight) ??
    LAYOUTS[2];
  const textProps = {
    color,
    align: 'center',
    maxFontScale: MAX_FONT_SCALE.none,
    style: { paddingHorizontal: padding },
  } as const;

  if (card.side === 'meaning') {
    return <NameTranslation name={name} variant={meaning} {...textProps} />;
  }
  const nameHeight = height - TEXT_PRESETS[phonetic].lineHeight - 2 * padding;
  return (
    <>
      <ArabicName
        name={name}
        color={color}
        fontSize={Math.min(MAX_NAME_FONT_SIZE, nameHeight / ARABIC_PRESETS.name.lineHeightRatio)}
        minFontSize={MIN_NAME_FONT_SIZE}
        maxWidth={width - 2 * padding}
      />
      <AppText variant={phonetic} {...textProps}>
        {name.phonetic}
      </AppText>
    </>
  );
}
