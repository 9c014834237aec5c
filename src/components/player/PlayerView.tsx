import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NameTranslation } from '@/components/names/NameTranslation';
import { AppText } from '@/components/ui/AppText';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { NAME_COUNT } from '@/content/names';
import { usePlayerName } from '@/hooks/useAppStores';
import { useContentLayout } from '@/hooks/useContentLayout';

import { GapControl } from './GapControl';
import { PlayerArtwork } from './PlayerArtwork';
import { PlayerControls } from './PlayerControls';

export function PlayerView(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isShort } = useContentLayout();
  const name = usePlayerName();
  return (
    <HeroSurface shape="plain" style={styles.surface}>
      <ScreenHeader title={t('player.title')} exitKind="minimize" isOnHero />
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          { gap: isShort ? SPACING.sm : SPACING.xl, paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <View style={styles.artwork}>
          <PlayerArtwork name={name} />
        </View>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isShort ? 'heading' : 'screenTitle'}
            color="onHero"
            align="center"
          >
            {name.phonetic}
          </AppText>
          <NameTranslation name={name} color="onHeroSecondary" align="center" />
        </View>
        <View style={styles.position}>
          <ProgressBar value={name.id} total={NAME_COUNT} isOnHero />
          <AppText variant="caption" color="onHeroSecondary" align="center">
            {name.id}/{NAME_COUNT}
          </AppText>
          <PlayerControls />
        </View>
        <View style={styles.gapLine}>
          <AppText variant="caption" color="onHeroSecondary" style={styles.gapLabel}>
            {t('player.gap')}
          </AppText>
          <View style={styles.gapControl}>
            <GapControl appearance="hero" />
          </View>
        </View>
      </ScrollView>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1 },
  artwork: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  titles: { alignItems: 'center' },
  position: { gap: SPACING.sm },
  gapLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  gapLabel: { flex: 1, paddingLeft: SPACING.sm },
  gapControl: { width: 170 },
});
