import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface SummaryHeroProps {
  title: string;
  message: string;
  /** The ring or the star above the title. */
  children: ReactNode;
}

export function SummaryHero({ title, message, children }: SummaryHeroProps): ReactElement {
  // A summary replaces the drill without a navigation, which a screen reader would not notice.
  useAnnouncement(`${title}. ${message}`);
  return (
    <HeroSurface style={styles.hero}>
      {children}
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
