import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { useAppStores } from '@/hooks/useAppStores';

export function ResetRow(): ReactElement {
  const { t } = useTranslation();
  const { resetProgress, toastStore } = useAppStores();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmReset(): Promise<void> {
    setIsConfirming(false);
    if (await resetProgress()) {
      toastStore.getState().showToast('progressReset');
    }
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t('reset.row')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="trash-outline"
          title={t('reset.title')}
          message={t('reset.message')}
          confirm={{ label: t('reset.confirm'), isDestructive: true, onPress: confirmReset }}
          dismiss={{ label: t('common.cancel'), onPress: () => setIsConfirming(false) }}
        />
      )}
    </>
  );
}
