import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MASTERY_COLORS } from '@/components/names/MasteryBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { createStarPath } from '@/components/ui/starGeometry';
import { MAX_FONT_SCALE, TEXT_PRESETS } from '@/constants/typography';
import { NAME_IDS } from '@/content/names';
import { getMasteryState } from '@/domain/mastery';
import { countMasteryStates, getNameIdsInState } from '@/domain/progressSummary';
import { MASTERY_STATES, type MasteryState } from '@/domain/records';
import { useRecords } from '@/hooks/useAppStores';
import { useColors } from '@/hooks/useColors';

const COLUMN_COUNT = 11;
const ROW_COUNT = 9;
const CELL_SIZE = 30;

function getCell(nameId: number): { column: number; row: number } {
  return { column: (nameId - 1) % COLUMN_COUNT, row: Math.floor((nameId - 1) / COLUMN_COUNT) };
}

const STAR_PATHS = NAME_IDS.map(getCell).map(({ column, row }) =>
  createStarPath({
    centerX: (column + 0.5) * CELL_SIZE,
    centerY: (row + 0.5) * CELL_SIZE,
    radius: CELL_SIZE / 2 - 1,
  }),
);

const StarNumber = memo(function StarNumber({
  nameId,
  masteryState,
}: {
  nameId: number;
  masteryState: MasteryState;
}): ReactElement {
  const { column, row } = getCell(nameId);
  return (
    <AppText
      variant="tiny"
      color={MASTERY_COLORS[masteryState].text}
      align="center"
      maxFontScale={MAX_FONT_SCALE.none}
      style={[
        styles.number,
        { left: `${(column / COLUMN_COUNT) * 100}%`, top: `${((row + 0.5) / ROW_COUNT) * 100}%` },
      ]}
    >
      {nameId}
    </AppText>
  );
});

/** The 99 stars, drawn as one path per state. They are too small to be 99 separate buttons. */
export function MasteryMosaic(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const progress = useRecords((records) => records.progress);
  const counts = countMasteryStates(progress);

  function openNames(): void {
    const masteryState = counts.learning > 0 ? 'learning' : 'mastered';
    navigation.navigate('NamesByState', { masteryState });
  }

  return (
    <Card
      title={t('progress.mosaic')}
      action={{ label: t('progress.mosaicLabel', counts), onPress: openNames }}
    >
      <View aria-hidden style={styles.column}>
        <View style={styles.mosaic}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${COLUMN_COUNT * CELL_SIZE} ${ROW_COUNT * CELL_SIZE}`}
          >
            {MASTERY_STATES.filter((masteryState) => counts[masteryState] > 0).map(
              (masteryState) => (
                <Path
                  key={masteryState}
                  d={getNameIdsInState(progress, masteryState)
                    .map((nameId) => STAR_PATHS[nameId - 1])
                    .join('')}
                  fill={colors[MASTERY_COLORS[masteryState].fill]}
                  stroke={colors[MASTERY_COLORS[masteryState].stroke]}
                  strokeLinejoin="round"
                />
              ),
            )}
          </Svg>
          {NAME_IDS.map((nameId) => (
            <StarNumber
              key={nameId}
              nameId={nameId}
              masteryState={getMasteryState(progress, nameId)}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Yoga derives an aspect ratio's height before it applies `maxWidth`, hence two views.
  column: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  mosaic: { aspectRatio: COLUMN_COUNT / ROW_COUNT },
  number: {
    position: 'absolute',
    width: `${100 / COLUMN_COUNT}%`,
    marginTop: -TEXT_PRESETS.tiny.lineHeight / 2,
  },
});
