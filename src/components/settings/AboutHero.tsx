import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ArabicText } from '@/components/ui/ArabicText';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { Star } from '@/components/ui/Star';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';

import { version } from '../../../package.json';

export function AboutHero(): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroSurface style={styles.hero}>
      <Star size={108} fill="heroDeep" stroke="heroAccent">
        <ArabicText
          variant="name"
          color="heroAccent"
          align="center"
          maxFontScale={MAX_FONT_SCALE.none}
        >
          {t('app.arabicName')}
        </ArabicText>
      </Star>
      <AppText role="heading" variant="heading" color="onHero" align="center">
        {t('app.name')} · {t('app.title')}
      </AppText>
      <AppText variant="caption" color="onHeroSecondary" align="center">
        {t('about.etymology')}
      </AppText>
      <AppText variant="captionBold" color="heroAccent">
        {t('about.version', { version })}
      </AppText>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm },
});
