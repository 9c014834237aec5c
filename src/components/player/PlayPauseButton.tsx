import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { usePlayer } from '@/hooks/useAppStores';

export function PlayPauseButton({ size }: Pick<IconButtonProps, 'size'>): ReactElement {
  const { t } = useTranslation();
  const { status, play, pause } = usePlayer((player) => player);
  const action = status === 'playing' ? 'pause' : 'play';
  return (
    <IconButton
      size={size}
      tone="gold"
      icon={action}
      label={t(`player.${action}`)}
      onPress={action === 'pause' ? pause : play}
    />
  );
}
