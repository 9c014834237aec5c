import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, HEADER_HEIGHT, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const EXIT_ICONS = { back: 'chevron-back', close: 'close', minimize: 'chevron-down' } as const;

export interface ScreenHeaderProps {
  title: string;
  exitKind?: keyof typeof EXIT_ICONS;
  trailing?: ReactNode;
  isOnHero?: boolean;
}

/** The top bar of a stack screen. It includes the top safe area. */
export function ScreenHeader({
  title,
  exitKind = 'back',
  trailing,
  isOnHero = false,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <View style={styles.side}>
        <IconButton
          icon={EXIT_ICONS[exitKind]}
          label={t(`common.${exitKind}`)}
          tone={isOnHero ? 'overlay' : 'neutral'}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText
        role="heading"
        variant="bodySemiBold"
        color={isOnHero ? 'onHero' : 'text'}
        align="center"
        maxFontScale={MAX_FONT_SCALE.control}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, minWidth: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
