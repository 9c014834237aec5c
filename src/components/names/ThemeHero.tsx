import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ArabicText } from '@/components/ui/ArabicText';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Star } from '@/components/ui/Star';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import type { Theme } from '@/content/types';
import { useMasteredCount } from '@/hooks/useMasteredCount';

import { THEME_ICONS } from './themeIcons';

export function ThemeHero({ theme }: { theme: Theme }): ReactElement {
  const { t } = useTranslation();
  const count = useMasteredCount(theme.nameIds);
  const total = theme.nameIds.length;
  return (
    <HeroSurface style={styles.hero}>
      <View style={styles.titleLine}>
        <Star size={56} fill="heroDeep" stroke="heroAccent">
          <Icon name={THEME_ICONS[theme.id]} color="heroAccent" size={24} />
        </Star>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" color="onHero">
            {theme.titleFr}
          </AppText>
          <ArabicText variant="heading" color="heroAccent" maxFontScale={MAX_FONT_SCALE.control}>
            {theme.titleAr}
          </ArabicText>
        </View>
      </View>
      <AppText color="onHeroSecondary">{theme.descriptionFr}</AppText>
      <View style={styles.mastery}>
        <ProgressBar value={count} total={total} isOnHero />
        <AppText variant="captionBold" color="onHero">
          {t('mastery.ratio', { count, total })}
        </AppText>
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  mastery: { gap: SPACING.sm, marginTop: SPACING.xs },
});
