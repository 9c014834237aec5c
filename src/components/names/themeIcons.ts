import type { IconName } from '@/components/ui/Icon';
import type { ThemeId } from '@/content/types';

export const THEME_ICONS: Record<ThemeId, IconName> = {
  mercy: 'heart-outline',
  power: 'flash-outline',
  knowledge: 'bulb-outline',
  creation: 'leaf-outline',
  justice: 'balance',
  providence: 'water-outline',
  oneness: 'ellipse-outline',
  protection: 'shield-checkmark-outline',
  majesty: 'diamond-outline',
};
