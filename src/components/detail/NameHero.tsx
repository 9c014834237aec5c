import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArabicName } from '@/components/names/ArabicName';
import { NameTranslation } from '@/components/names/NameTranslation';
import { PlayNameButton } from '@/components/names/PlayNameButton';
import { AppText } from '@/components/ui/AppText';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { IconButton } from '@/components/ui/IconButton';
import { LocalizedText } from '@/components/ui/LocalizedText';
import { CONTENT_COLUMN, HEADER_HEIGHT, SPACING } from '@/constants/layout';
import { getTranslation, isNameId } from '@/content/names';
import { LANGUAGES, type Name } from '@/content/types';
import { useLanguage } from '@/hooks/useAppStores';
import { useContentLayout } from '@/hooks/useContentLayout';

interface NameHeroProps {
  name: Name;
  onChange: (nameId: number) => void;
}

/** Extends under the screen's header, so that both show one continuous lattice. */
export function NameHero({ name, onChange }: NameHeroProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const selectedLanguage = useLanguage();
  const { contentWidth, isShort } = useContentLayout();
  return (
    <HeroSurface shape="header">
      <View style={[styles.content, { paddingTop: insets.top + HEADER_HEIGHT }]}>
        {/* A constant height keeps the buttons below under the finger, from name to name. */}
        <View style={[styles.name, { height: isShort ? 94 : 140 }]}>
          <ArabicName name={name} fontSize={isShort ? 46 : 68} maxWidth={contentWidth} />
        </View>
        <AppText
          role="heading"
          variant={isShort ? 'heading' : 'screenTitle'}
          color="onHero"
          align="center"
        >
          {name.phonetic}
        </AppText>
        <NameTranslation name={name} color="onHero" align="center" />
        <View style={styles.otherTranslations}>
          {LANGUAGES.filter((language) => language !== selectedLanguage).map((language) => (
            <LocalizedText
              key={language}
              language={language}
              variant="caption"
              color="onHeroSecondary"
              align="center"
            >
              {getTranslation(name, language)}
            </LocalizedText>
          ))}
        </View>
        <View style={styles.controls}>
          <IconButton
            icon="chevron-back"
            tone="heroPlain"
            label={t('common.previousName')}
            isDisabled={!isNameId(name.id - 1)}
            onPress={() => onChange(name.id - 1)}
          />
          <PlayNameButton name={name} appearance="detail" />
          <IconButton
            icon="chevron-forward"
            tone="heroPlain"
            label={t('common.nextName')}
            isDisabled={!isNameId(name.id + 1)}
            onPress={() => onChange(name.id + 1)}
          />
        </View>
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, alignItems: 'center', paddingBottom: SPACING.lg },
  name: { justifyContent: 'center', paddingBottom: SPACING.xs },
  otherTranslations: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, marginTop: SPACING.sm },
});
