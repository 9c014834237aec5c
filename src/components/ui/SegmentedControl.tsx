import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import type { Language } from '@/content/types';
import { useColors } from '@/hooks/useColors';

import { LocalizedText } from './LocalizedText';
import { Touchable } from './Touchable';

const APPEARANCES = {
  page: { track: 'surfaceMuted', thumb: 'surface', text: 'textSecondary', selectedText: 'primary' },
  hero: { track: 'heroOverlay', thumb: 'heroAccent', text: 'onHero', selectedText: 'onHeroAccent' },
} as const;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; language?: Language }[];
  value: Value;
  onChange: (value: Value) => void;
  appearance?: keyof typeof APPEARANCES;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  appearance = 'page',
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const { track, thumb, text, selectedText } = APPEARANCES[appearance];
  const selectedStyle = { backgroundColor: colors[thumb], boxShadow: `0 1px 3px ${colors.shadow}` };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[track] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <LocalizedText
              language={option.language ?? 'fr'}
              variant="label"
              color={isSelected ? selectedText : text}
              align="center"
              maxFontScale={MAX_FONT_SCALE.control}
            >
              {option.label}
            </LocalizedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: SPACING.xs, borderRadius: RADIUS.button },
  segment: { flex: 1, minHeight: 40, justifyContent: 'center', borderRadius: RADIUS.tile },
});
