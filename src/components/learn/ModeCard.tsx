import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useContentLayout } from '@/hooks/useContentLayout';

import { MODE_ICONS } from './modeIcons';

interface ModeCardProps {
  mode: keyof typeof MODE_ICONS;
  /** Null until the learner has used the mode. */
  lastResult: string | null;
  onPress: () => void;
}

export function ModeCard({ mode, lastResult, onPress }: ModeCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { hasLargeText, isNarrow } = useContentLayout();
  const title = t(`${mode}.title`);
  const resultText = lastResult ?? t('learn.noResult');
  return (
    <Card
      action={{ label: `${title}, ${resultText}`, onPress }}
      style={[styles.card, isNarrow && styles.narrowCard, hasLargeText && styles.fullWidthCard]}
    >
      <IconTile icon={MODE_ICONS[mode]} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`${mode}.description`)}
        </AppText>
      </View>
      <View style={[styles.result, { borderColor: colors.border }]}>
        <AppText variant="captionBold" color={lastResult === null ? 'textSecondary' : 'primary'}>
          {resultText}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', gap: SPACING.sm },
  narrowCard: { padding: SPACING.md },
  fullWidthCard: { flexBasis: '100%' },
  texts: { flexGrow: 1, gap: 2, marginTop: 2 },
  result: { paddingTop: SPACING.sm, borderTopWidth: 1 },
});
