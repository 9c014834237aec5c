import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { IconButton } from '@/components/ui/IconButton';
import { Star } from '@/components/ui/Star';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { MINI_PLAYER_HEIGHT } from '@/constants/tabBarMetrics';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { NAME_COUNT } from '@/content/names';
import { usePlayer, usePlayerName } from '@/hooks/useAppStores';

import { PlayPauseButton } from './PlayPauseButton';

export function MiniPlayer(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stop = usePlayer((player) => player.stop);
  const name = usePlayerName();
  const textProps = { numberOfLines: 1, maxFontScale: MAX_FONT_SCALE.control };
  return (
    <HeroSurface shape="plain" style={styles.bar}>
      <Touchable
        aria-label={t('player.open', { phonetic: name.phonetic })}
        onPress={() => navigation.navigate('Player')}
        style={styles.summary}
      >
        <Star size={40} fill="heroDeep" stroke="heroAccent">
          <AppText variant="captionBold" color="heroAccent" {...textProps}>
            {name.id}
          </AppText>
        </Star>
        <View style={styles.texts}>
          <AppText variant="bodyBold" color="onHero" {...textProps}>
            {name.phonetic}
          </AppText>
          <AppText variant="small" color="onHeroSecondary" {...textProps}>
            {t('player.title')} · {name.id}/{NAME_COUNT}
          </AppText>
        </View>
      </Touchable>
      <PlayPauseButton size="small" />
      <IconButton icon="close" tone="heroPlain" label={t('player.stop')} onPress={stop} />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: MINI_PLAYER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1 },
});
