import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { PlayNameButton } from '@/components/names/PlayNameButton';
import { AppText } from '@/components/ui/AppText';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import type { Name } from '@/content/types';
import { useColors } from '@/hooks/useColors';
import { useContentLayout } from '@/hooks/useContentLayout';

interface CardFaceProps {
  name: Name;
  isOnHero: boolean;
  hint: string;
  children: ReactNode;
  /** Makes the face a button. */
  onFlip?: () => void;
  isHidden?: boolean;
}

/** The frame of either side of a flashcard. Its content scrolls when large text overflows it. */
export function CardFace({
  name,
  isOnHero,
  hint,
  children,
  onFlip,
  isHidden = false,
}: CardFaceProps): ReactElement {
  const colors = useColors();
  const { isShort } = useContentLayout();
  const content = (
    <View style={[styles.frame, { borderColor: isOnHero ? colors.heroBorder : colors.border }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        {onFlip ? (
          <Pressable
            role="button"
            testID={isHidden ? undefined : 'flashcard-face'}
            accessibilityHint={hint}
            disabled={isHidden}
            onPress={onFlip}
            style={styles.content}
          >
            {children}
          </Pressable>
        ) : (
          <View style={styles.content}>{children}</View>
        )}
      </ScrollView>
      {/* The hint flips the card too; a screen reader already has the button above. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onFlip}
        style={[styles.footer, isShort && styles.shortFooter]}
      >
        <PlayNameButton name={name} appearance={isOnHero ? 'hero' : 'card'} isDisabled={isHidden} />
        <AppText
          variant="caption"
          color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}
          align="center"
          maxFontScale={MAX_FONT_SCALE.control}
          style={styles.hint}
        >
          {hint}
        </AppText>
      </Pressable>
    </View>
  );

  return isOnHero ? (
    <HeroSurface style={styles.face}>{content}</HeroSurface>
  ) : (
    <View
      style={[
        styles.face,
        styles.plainFace,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, padding: SPACING.md, borderRadius: RADIUS.header },
  plainFace: { borderWidth: 1 },
  frame: { flex: 1, borderWidth: 1, borderRadius: RADIUS.card },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  footer: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl, paddingTop: SPACING.xs },
  shortFooter: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  hint: { flexShrink: 1 },
});
