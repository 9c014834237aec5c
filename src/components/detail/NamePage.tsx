import { useNavigation } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { THEME_ICONS } from '@/components/names/themeIcons';
import { Card } from '@/components/ui/Card';
import { ChipButton } from '@/components/ui/Chip';
import { Deferred } from '@/components/ui/Deferred';
import { LocalizedText } from '@/components/ui/LocalizedText';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { getMeaning, getName } from '@/content/names';
import { getTheme } from '@/content/themes';
import { useLanguage } from '@/hooks/useAppStores';

import { InvocationCard } from './InvocationCard';
import { NameHero } from './NameHero';
import { VerseCard } from './VerseCard';

interface NamePageProps {
  nameId: number;
  onChange: (nameId: number) => void;
}

export function NamePage({ nameId, onChange }: NamePageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const name = getName(nameId);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [nameId]);

  return (
    <ScrollView ref={scrollRef} bounces={false}>
      <NameHero name={name} onChange={onChange} />
      <View style={styles.content}>
        <View style={styles.chips}>
          {name.themeIds.map((themeId) => (
            <ChipButton
              key={themeId}
              icon={THEME_ICONS[themeId]}
              label={getTheme(themeId).titleFr}
              onPress={() => navigation.navigate('ThemeDetail', { themeId })}
            />
          ))}
        </View>
        <Card title={t('detail.meaning')}>
          <LocalizedText language={language}>{getMeaning(name, language)}</LocalizedText>
        </Card>
        <Deferred>
          <InvocationCard name={name} language={language} />
          <VerseCard name={name} language={language} />
        </Deferred>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
});
