import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStores } from '@/hooks/useAppStores';

import { Dialog } from './Dialog';

/** Tells the learner, once per launch, that a stored record could not be loaded. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { loadProblem } = useAppStores();
  const [isDismissed, setIsDismissed] = useState(false);

  if (loadProblem === null || isDismissed) {
    return null;
  }
  return (
    <Dialog
      icon="file-tray-outline"
      title={t(`storage.${loadProblem}.title`)}
      message={t(`storage.${loadProblem}.message`)}
      dismiss={{ label: t('storage.dismiss'), onPress: () => setIsDismissed(true) }}
    />
  );
}
