import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

/** Ionicons has no pair of scales, so "balance" is drawn here in the same outline style. */
export type IconName = keyof typeof Ionicons.glyphMap | 'balance';

const BALANCE_PATH =
  'M12 3.5V20.5M8 20.5H16M5.5 6.5H18.5M5.5 6.5L2 14H9ZM18.5 6.5L15 14H22Z' +
  'M2 14C2.6 17.3 8.4 17.3 9 14M15 14C15.6 17.3 21.4 17.3 22 14';

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

/** Always decorative: the control around an icon carries the label. */
export function Icon({ name, color, size = 20 }: IconProps): ReactElement {
  const colors = useColors();
  if (name !== 'balance') {
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
  }
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={BALANCE_PATH}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
