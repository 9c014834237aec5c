import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  icon?: IconName;
  isDisabled?: boolean;
  /** Ignores presses for a moment, without the flicker of the disabled look. */
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  icon,
  isDisabled = false,
  isLocked = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[isDisabled ? 'muted' : tone];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLocked}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <AppText
        variant="bodyBold"
        color={foreground}
        align="center"
        maxFontScale={MAX_FONT_SCALE.title}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
