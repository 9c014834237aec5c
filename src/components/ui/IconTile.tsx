import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

const SIZES = { small: 36, medium: 44, large: 60 };

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'soft', size = 'medium' }: IconTileProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  const side = SIZES[size];
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius: side / 3, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={foreground} size={side / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
