import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Star } from './Star';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Star size={84} fill="accentSoft" stroke="accent">
        <Icon name={icon} color="accentText" size={30} />
      </Star>
      <AppText role="heading" aria-level={1} variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.xl },
  button: { alignSelf: 'stretch', marginTop: SPACING.xs },
});
