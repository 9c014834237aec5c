import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { INPUT_PRESET, MAX_FONT_SCALE } from '@/constants/typography';
import { getRangeError, type RangeInput } from '@/domain/nameSource';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

const BOUNDS = ['first', 'last'] as const;

interface RangeFieldsProps {
  range: RangeInput;
  onChange: (range: RangeInput) => void;
}

export function RangeFields({ range, onChange }: RangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const error = getRangeError(range);
  const errorText = error && t(`source.range.${error}`);
  useAnnouncement(errorText);
  const borderColor = error ? colors.error : colors.borderStrong;
  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        {BOUNDS.map((bound) => (
          <View key={bound} style={styles.field}>
            <AppText aria-hidden variant="caption" color="textSecondary">
              {t(`source.range.${bound}`)}
            </AppText>
            <TextInput
              aria-label={t(`source.range.${bound}`)}
              value={range[bound]}
              onChangeText={(text) => onChange({ ...range, [bound]: text })}
              inputMode="numeric"
              selectTextOnFocus
              cursorColor={colors.primary}
              maxFontSizeMultiplier={MAX_FONT_SCALE.text}
              style={[styles.input, { color: colors.text, borderColor }]}
            />
          </View>
        ))}
      </View>
      {error && (
        <AppText role="alert" variant="caption" color="error">
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1, gap: SPACING.xs },
  input: {
    ...INPUT_PRESET,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
});
