import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** Makes the whole card one button. */
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, action, style }: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];
  const content = (
    <>
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="accentText">
          {title}
        </AppText>
      )}
      {children}
    </>
  );

  return action ? (
    <Touchable aria-label={action.label} onPress={action.onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.card },
});
