import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RadioMark } from '@/components/ui/RadioMark';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { getName, getTranslation } from '@/content/names';
import { getMasteryState } from '@/domain/mastery';
import { useLanguage, useRecords } from '@/hooks/useAppStores';
import { useContentLayout } from '@/hooks/useContentLayout';

import { ArabicName } from './ArabicName';
import { MasteryBadge } from './MasteryBadge';
import { NameTranslation } from './NameTranslation';
import { PlayNameButton } from './PlayNameButton';

const ARABIC_WIDTH_RATIO = 0.3;

interface NameRowProps {
  nameId: number;
  onPress: (nameId: number) => void;
  /** Makes the row one option of a picker, with a radio mark in place of the play button. */
  isChecked?: boolean;
}

export const NameRow = memo(function NameRow({
  nameId,
  onPress,
  isChecked,
}: NameRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const masteryState = useRecords((records) => getMasteryState(records.progress, nameId));
  const { contentWidth, isNarrow, hasLargeText } = useContentLayout();
  const name = getName(nameId);
  const isOption = isChecked !== undefined;

  return (
    <View style={styles.row}>
      <Touchable
        role={isOption ? 'radio' : 'button'}
        aria-checked={isChecked}
        aria-label={t('names.rowLabel', {
          nameId,
          phonetic: name.phonetic,
          translation: getTranslation(name, language),
          state: t(`mastery.state.${masteryState}`),
        })}
        onPress={() => onPress(nameId)}
        style={[styles.content, isOption && styles.optionContent]}
      >
        <MasteryBadge nameId={nameId} masteryState={masteryState} />
        <View style={hasLargeText ? styles.stackedTexts : styles.inlineTexts}>
          <View style={!hasLargeText && styles.latinTexts}>
            <AppText variant={isNarrow ? 'captionBold' : 'bodyBold'}>{name.phonetic}</AppText>
            <NameTranslation name={name} variant="caption" color="textSecondary" align="left" />
          </View>
          <ArabicName
            name={name}
            color="primary"
            align="right"
            fontSize={hasLargeText ? 38 : 27}
            minFontSize={20}
            maxWidth={contentWidth * ARABIC_WIDTH_RATIO * (hasLargeText ? 2 : 1)}
          />
        </View>
        {isOption && <RadioMark isChecked={isChecked} />}
      </Touchable>
      {!isOption && <PlayNameButton name={name} appearance="row" />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: {
    flex: 1,
    minHeight: 71,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  optionContent: { paddingRight: SPACING.sm },
  inlineTexts: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  stackedTexts: { flex: 1, alignItems: 'flex-start' },
  latinTexts: { flex: 1 },
});
