import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Chip({ label, icon, tone = 'soft' }: ChipProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={16} />}
      <AppText variant="captionBold" color={foreground} maxFontScale={MAX_FONT_SCALE.title}>
        {label}
      </AppText>
    </View>
  );
}

interface ChipButtonProps extends ChipProps {
  onPress: () => void;
  /** Makes the chip one option of a radio group. */
  isChecked?: boolean;
}

export function ChipButton({ onPress, isChecked, ...chipProps }: ChipButtonProps): ReactElement {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={chipProps.label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <Chip {...chipProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
