import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { INPUT_PRESET, MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE.title}
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          label={t('search.clearField')}
          size="small"
          tone="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  input: {
    ...INPUT_PRESET,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
