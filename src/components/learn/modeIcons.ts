import type { IconName } from '@/components/ui/Icon';

export const MODE_ICONS = {
  flashcards: 'albums-outline',
  quiz: 'help-circle-outline',
  pairs: 'grid-outline',
  themes: 'layers-outline',
} satisfies Record<string, IconName>;
