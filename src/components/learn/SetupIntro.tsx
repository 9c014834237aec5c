import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Star } from '@/components/ui/Star';
import { SPACING } from '@/constants/layout';
import { useContentLayout } from '@/hooks/useContentLayout';

/** Explains a learning mode at the top of its setup screen. */
export function SetupIntro({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const { hasLargeText } = useContentLayout();
  return (
    <HeroSurface style={styles.hero}>
      {!hasLargeText && (
        <Star size={56} fill="heroDeep" stroke="heroAccent">
          <Icon name={icon} color="heroAccent" size={24} />
        </Star>
      )}
      <AppText variant="label" color="onHero" style={styles.text}>
        {text}
      </AppText>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  text: { flex: 1 },
});
