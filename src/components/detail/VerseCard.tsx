import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { getVerseTranslation } from '@/content/names';
import type { Language, Name } from '@/content/types';
import { splitVerse } from '@/content/verseHighlight';
import { useColors } from '@/hooks/useColors';

/** A pause mark follows a space; a line break there would carry it away from its word. */
function attachPauseMarks(text: string): string {
  return text.replace(/ (?=[\u06d6-\u06dc])/g, '\u00a0');
}

export function VerseCard({ name, language }: { name: Name; language: Language }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { before, highlight, after } = splitVerse(name);
  const translation = getVerseTranslation(name, language);
  return (
    <Card title={t('detail.verse')}>
      <ArabicText variant="verse">
        {attachPauseMarks(before)}
        <Text style={{ color: colors.accentText, backgroundColor: colors.accentSoft }}>
          {highlight}
        </Text>
        {attachPauseMarks(after)}
      </ArabicText>
      {translation !== null && <AppText language={language}>{translation}</AppText>}
      <View style={[styles.source, { borderColor: colors.border }]}>
        <AppText variant="captionBold" color="primary">
          {t('detail.verseReference', { suraName: name.suraName, reference: name.verseRef })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`detail.verseRelation.${name.verseRelation}`)}
        </AppText>
        {language !== 'ar' && (
          <AppText variant="caption" color="textSecondary">
            {t(`detail.verseTranslator.${language}`)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { gap: 2, paddingTop: SPACING.md, borderTopWidth: 1 },
});
