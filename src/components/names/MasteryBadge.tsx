import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Star } from '@/components/ui/Star';
import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE } from '@/constants/typography';
import type { MasteryState } from '@/domain/records';

/** An outline is new, a gold tint is learning, and a solid star is mastered. */
export const MASTERY_COLORS = {
  new: { fill: 'transparent', stroke: 'borderStrong', text: 'textSecondary' },
  learning: { fill: 'accentSoft', stroke: 'accent', text: 'accentText' },
  mastered: { fill: 'primary', stroke: 'primary', text: 'onPrimary' },
} satisfies Record<MasteryState, Record<string, ColorName>>;

interface MasteryBadgeProps {
  nameId: number;
  masteryState: MasteryState;
}

export function MasteryBadge({ nameId, masteryState }: MasteryBadgeProps): ReactElement {
  const { fill, stroke, text } = MASTERY_COLORS[masteryState];
  return (
    <Star size={40} fill={fill} stroke={stroke}>
      <AppText variant="captionBold" color={text} maxFontScale={MAX_FONT_SCALE.control}>
        {nameId}
      </AppText>
    </Star>
  );
}
