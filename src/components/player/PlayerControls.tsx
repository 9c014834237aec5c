import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { getAdjacentIndex } from '@/domain/playlistOrder';
import { usePlayer, useRecords } from '@/hooks/useAppStores';

import { PlayPauseButton } from './PlayPauseButton';

export function PlayerControls(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const index = useRecords((records) => records.settings.lastIndex);
  const { isRepeating, toggleRepeat, skipToPrevious, skipToNext } = usePlayer((player) => player);
  return (
    <View style={styles.controls}>
      <IconButton
        icon="repeat"
        tone={isRepeating ? 'gold' : 'heroPlain'}
        label={t('player.repeat')}
        isChecked={isRepeating}
        onPress={toggleRepeat}
      />
      <IconButton
        icon="play-skip-back"
        size="large"
        tone="heroPlain"
        label={t('common.previousName')}
        isDisabled={getAdjacentIndex(index, -1, isRepeating) === null}
        onPress={skipToPrevious}
      />
      <PlayPauseButton size="extraLarge" />
      <IconButton
        icon="play-skip-forward"
        size="large"
        tone="heroPlain"
        label={t('common.nextName')}
        isDisabled={getAdjacentIndex(index, 1, isRepeating) === null}
        onPress={skipToNext}
      />
      <IconButton
        icon="list"
        tone="heroPlain"
        label={t('player.list')}
        onPress={() => navigation.navigate('PlayerList')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
