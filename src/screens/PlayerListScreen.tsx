import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { NamePicker } from '@/components/names/NamePicker';
import { usePlayer, usePlayerName } from '@/hooks/useAppStores';

export function PlayerListScreen(): ReactElement {
  const { t } = useTranslation();
  const currentName = usePlayerName();
  const skipToIndex = usePlayer((player) => player.skipToIndex);
  const skipToName = useCallback((nameId: number) => skipToIndex(nameId - 1), [skipToIndex]);
  return <NamePicker title={t('player.list')} checkedNameId={currentName.id} onPick={skipToName} />;
}
