import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { THEME_ICONS } from '@/components/names/themeIcons';
import { ChipButton } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/layout';
import { THEMES } from '@/content/themes';
import { SOURCE_KINDS, type SourceKind } from '@/domain/nameSource';
import type { NameSourceSelection } from '@/hooks/useNameSource';

import { RangeFields } from './RangeFields';

const SOURCE_ICONS: Record<SourceKind, IconName> = {
  all: 'book-outline',
  notMastered: 'hourglass-outline',
  theme: 'layers-outline',
  range: 'swap-horizontal-outline',
};

/** Chooses the names of a flashcard session or of a quiz. */
export function SourcePicker({
  source,
  sourceIds,
  updateSource,
}: NameSourceSelection): ReactElement {
  const { t } = useTranslation();

  function renderDetails(kind: SourceKind): ReactElement | null {
    if (kind === 'theme') {
      return (
        <View role="radiogroup" aria-label={t('source.kind.theme')} style={styles.themes}>
          {THEMES.map(({ id, titleFr }) => (
            <ChipButton
              key={id}
              icon={THEME_ICONS[id]}
              label={titleFr}
              tone={id === source.themeId ? 'primary' : 'neutral'}
              isChecked={id === source.themeId}
              onPress={() => updateSource({ themeId: id })}
            />
          ))}
        </View>
      );
    }
    if (kind === 'range') {
      return <RangeFields range={source.range} onChange={(range) => updateSource({ range })} />;
    }
    return sourceIds.length === 0 ? <Notice message={t('source.allMastered')} /> : null;
  }

  const details = renderDetails(source.kind);
  return (
    <Section title={t('source.title')}>
      <RowGroup role="radiogroup" aria-label={t('source.title')}>
        {SOURCE_KINDS.map((kind) => (
          <View key={kind}>
            <ListRow
              icon={SOURCE_ICONS[kind]}
              title={t(`source.kind.${kind}`)}
              isChecked={kind === source.kind}
              onPress={() => updateSource({ kind })}
            />
            {kind === source.kind && details && <View style={styles.details}>{details}</View>}
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  themes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
