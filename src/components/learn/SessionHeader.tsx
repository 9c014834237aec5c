import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';

interface SessionHeaderProps {
  title: string;
  /** One-based. */
  position: number;
  total: number;
}

export function SessionHeader({ title, position, total }: SessionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const counter = (
    <AppText
      accessibilityLabel={t('common.position', { position, total })}
      variant="caption"
      color="textSecondary"
      maxFontScale={MAX_FONT_SCALE.control}
    >
      {position}/{total}
    </AppText>
  );
  return (
    <>
      <ScreenHeader title={title} exitKind="close" trailing={counter} />
      <View style={styles.progress}>
        <ProgressBar value={position} total={total} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { ...CONTENT_COLUMN, paddingBottom: SPACING.sm },
});
