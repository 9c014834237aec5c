import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';

/** While mounted, asks before any way of leaving the screen, Android's back button included. */
export function LeaveConfirmation({
  mode,
}: {
  mode: 'flashcards' | 'quiz' | 'pairs';
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setLeaveAction(data.action));

  if (leaveAction === null) {
    return null;
  }

  function leaveScreen(action: NavigationAction): void {
    setLeaveAction(null);
    navigation.dispatch(action);
  }

  return (
    <Dialog
      icon="exit-outline"
      title={t(`leave.${mode}.title`)}
      message={t(`leave.${mode}.message`)}
      confirm={{
        label: t('leave.confirm'),
        isDestructive: true,
        onPress: () => leaveScreen(leaveAction),
      }}
      dismiss={{ label: t('leave.dismiss'), onPress: () => setLeaveAction(null) }}
    />
  );
}
