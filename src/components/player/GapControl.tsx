import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GAP_OPTIONS } from '@/domain/records';
import { useAppStores, useRecords } from '@/hooks/useAppStores';
import { updateSettings } from '@/stores/recordStore';

/** The gap between names, shared by the Player and Settings. */
export function GapControl({ appearance }: { appearance: 'page' | 'hero' }): ReactElement {
  const { t } = useTranslation();
  const { recordStore } = useAppStores();
  const selectedGap = useRecords((records) => records.settings.gapSeconds);
  return (
    <SegmentedControl
      appearance={appearance}
      label={t('player.gap')}
      options={GAP_OPTIONS.map((value) => ({ value, label: t('player.seconds', { value }) }))}
      value={selectedGap}
      onChange={(gapSeconds) => updateSettings(recordStore, { gapSeconds })}
    />
  );
}
