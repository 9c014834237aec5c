import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { SPACING } from '@/constants/layout';

interface ScoreHeroProps {
  score: number;
  total: number;
  title: string;
  message: string;
}

export function ScoreHero({ score, total, title, message }: ScoreHeroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroSurface style={styles.hero}>
      <ScoreRing value={score} total={total} label={t('summary.score', { score, total })} />
      <AppText role="heading" variant="heading" color="onHero" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onHeroSecondary" align="center">
        {message}
      </AppText>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
  title: { marginTop: SPACING.md },
});
