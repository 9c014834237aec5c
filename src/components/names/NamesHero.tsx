import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { ChipButton } from '@/components/ui/Chip';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { IconButton } from '@/components/ui/IconButton';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useCurrentStreak } from '@/hooks/useAppStores';
import { useContentLayout } from '@/hooks/useContentLayout';
import { useMasteredCount } from '@/hooks/useMasteredCount';

function ProgressLine(): ReactElement {
  const { t } = useTranslation();
  const masteredCount = useMasteredCount();
  const streak = useCurrentStreak();
  const parts = [
    masteredCount > 0 && t('names.masteredCount', { count: masteredCount }),
    streak > 0 && t('names.streak', { count: streak }),
  ].filter(Boolean);
  return (
    <AppText variant="caption" color="onHeroSecondary" maxFontScale={MAX_FONT_SCALE.title}>
      {parts.length > 0 ? parts.join(' · ') : t('names.tagline')}
    </AppText>
  );
}

/** The header of the Names tab. `children` is its search field. */
export function NamesHero({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isNarrow, hasLargeText } = useContentLayout();
  const PlayerButton = isNarrow || hasLargeText ? IconButton : ChipButton;
  return (
    <HeroSurface shape="header">
      <View style={[styles.content, { paddingTop: insets.top + SPACING.md }]}>
        <View style={styles.titleLine}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="screenTitle"
              color="onHero"
              maxFontScale={MAX_FONT_SCALE.control}
            >
              {t('app.title')}
            </AppText>
            <ProgressLine />
          </View>
          <PlayerButton
            icon="headset"
            tone="gold"
            label={t('player.title')}
            onPress={() => navigation.navigate('Player')}
          />
        </View>
        {children}
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: SPACING.lg },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titles: { flex: 1, paddingLeft: SPACING.xs },
});
