import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { getTheme } from '@/content/themes';
import type { ThemeId } from '@/content/types';

import { THEME_ICONS } from './themeIcons';

interface ThemeSectionHeaderProps {
  themeId: ThemeId;
  nameCount: number;
  isFirst: boolean;
}

export function ThemeSectionHeader({
  themeId,
  nameCount,
  isFirst,
}: ThemeSectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { titleFr } = getTheme(themeId);
  const countText = t('common.nameCount', { count: nameCount });
  return (
    <Touchable
      aria-label={`${titleFr}, ${countText}`}
      onPress={() => navigation.navigate('ThemeDetail', { themeId })}
      style={[styles.header, !isFirst && styles.laterHeader]}
    >
      <IconTile icon={THEME_ICONS[themeId]} size="small" />
      <AppText variant="cardTitle" maxFontScale={MAX_FONT_SCALE.title} style={styles.title}>
        {titleFr}
      </AppText>
      <AppText variant="caption" maxFontScale={MAX_FONT_SCALE.control} color="textSecondary">
        {countText}
      </AppText>
      <Icon name="chevron-forward" color="textSecondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  laterHeader: { marginTop: SPACING.lg },
  title: { flex: 1 },
});
