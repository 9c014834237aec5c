import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { Theme } from '@/content/types';
import { useMasteredCount } from '@/hooks/useMasteredCount';

import { THEME_ICONS } from './themeIcons';

interface ThemeMasteryRowProps {
  theme: Theme;
  hasDescription?: boolean;
}

/** A theme with its share of mastered names. It opens the theme's detail. */
export function ThemeMasteryRow({
  theme,
  hasDescription = false,
}: ThemeMasteryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useMasteredCount(theme.nameIds);
  const total = theme.nameIds.length;
  return (
    <Touchable
      aria-label={`${theme.titleFr}, ${t('mastery.ratio', { count, total })}`}
      onPress={() => navigation.navigate('ThemeDetail', { themeId: theme.id })}
      style={[styles.row, hasDescription && styles.describedRow]}
    >
      <IconTile icon={THEME_ICONS[theme.id]} size={hasDescription ? 'medium' : 'small'} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <AppText variant={hasDescription ? 'cardTitle' : 'label'}>{theme.titleFr}</AppText>
          <AppText variant="caption" color="textSecondary">
            {count}/{total}
          </AppText>
        </View>
        {hasDescription && (
          <AppText variant="caption" color="textSecondary" style={styles.description}>
            {theme.descriptionFr}
          </AppText>
        )}
        <ProgressBar value={count} total={total} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  describedRow: { alignItems: 'flex-start', padding: SPACING.lg },
  content: { flex: 1, gap: SPACING.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  description: { marginBottom: SPACING.xs },
});
