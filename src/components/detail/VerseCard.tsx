import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import type { Language, Name } from '@/content/types';
import { splitVerse } from '@/content/verseHighlight';
import { useColors } from '@/hooks/useColors';

export function VerseCard({ name, language }: { name: Name; language: Language }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { before, highlight, after } = splitVerse(name);
  return (
    <Card title={t('detail.verse')}>
      <ArabicText variant="verse">
        {before}
        <Text style={{ color: colors.accentText, backgroundColor: colors.accentSoft }}>
          {highlight}
        </Text>
        {after}
      </ArabicText>
      {language !== 'ar' && (
        <AppText language={language}>{language === 'fr' ? name.verseFr : name.verseEn}</AppText>
      )}
      <View style={[styles.source, { borderColor: colors.border }]}>
        <AppText variant="captionBold" color="primary">
          {t('detail.verseReference', { suraName: name.suraName, reference: name.verseRef })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`detail.verseRelation.${name.verseRelation}`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { gap: 2, paddingTop: SPACING.md, borderTopWidth: 1 },
});
