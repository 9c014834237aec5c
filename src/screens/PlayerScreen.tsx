import type { ReactElement } from 'react';

import { PlayerView } from '@/components/player/PlayerView';
import { Screen } from '@/components/ui/Screen';
import { usePlayer } from '@/hooks/useAppStores';
import { useKeepAwakeWhile } from '@/hooks/useKeepAwakeWhile';

export function PlayerScreen(): ReactElement {
  useKeepAwakeWhile(usePlayer((player) => player.status === 'playing'));
  return (
    <Screen hasHeroTop>
      <PlayerView />
    </Screen>
  );
}
