import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

const SIZES = {
  small: { diameter: 36, iconSize: 16 },
  medium: { diameter: 44, iconSize: 22 },
  large: { diameter: 56, iconSize: 24 },
  extraLarge: { diameter: 76, iconSize: 34 },
};

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: keyof typeof SIZES;
  isDisabled?: boolean;
  /** Makes the button a switch. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'neutral',
  size = 'medium',
  isDisabled = false,
  isChecked,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  const { diameter, iconSize } = SIZES[size];
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.circle,
          { width: diameter, height: diameter, backgroundColor: colors[background] },
        ]}
      >
        <Icon name={icon} color={foreground} size={iconSize} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  disabled: { opacity: 0.35 },
});
