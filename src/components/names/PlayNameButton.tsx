import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import type { Name } from '@/content/types';
import { useAppStores, usePlayer } from '@/hooks/useAppStores';

const APPEARANCES = {
  row: { size: 'small', icon: 'play', tone: 'mutedPrimary', playingTone: 'primary' },
  detail: { size: 'large', icon: 'play', tone: 'gold', playingTone: 'gold' },
  hero: { size: 'medium', icon: 'volume-medium', tone: 'overlay', playingTone: 'gold' },
  card: { size: 'medium', icon: 'volume-medium', tone: 'soft', playingTone: 'primary' },
} as const;

interface PlayNameButtonProps extends Pick<IconButtonProps, 'isDisabled'> {
  name: Name;
  appearance: keyof typeof APPEARANCES;
}

export function PlayNameButton({
  name,
  appearance,
  isDisabled,
}: PlayNameButtonProps): ReactElement {
  const { t } = useTranslation();
  const { learningActions, playerStore } = useAppStores();
  const isPlaying = usePlayer((player) => player.clipNameId === name.id);
  const { size, icon, tone, playingTone } = APPEARANCES[appearance];

  function handlePress(): void {
    playerStore.getState().toggleClip(name.id);
    learningActions.recordInteraction(name.id);
  }

  return (
    <IconButton
      size={size}
      icon={isPlaying ? 'pause' : icon}
      tone={isPlaying ? playingTone : tone}
      label={t(isPlaying ? 'names.stopClip' : 'names.playClip', { phonetic: name.phonetic })}
      isDisabled={isDisabled}
      onPress={handlePress}
    />
  );
}
