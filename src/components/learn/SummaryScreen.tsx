import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { DOUBLE_TAP_MS } from '@/constants/timing';
import { useHasElapsed } from '@/hooks/useHasElapsed';

interface SummaryScreenProps {
  title: string;
  /** The way to go on learning, offered above "Terminer". */
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** The frame of the screen that ends a flashcard session, a quiz or a game of Pairs. */
export function SummaryScreen({ title, action, children }: SummaryScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // These buttons appear under the finger that gave the last answer.
  const isLocked = !useHasElapsed(DOUBLE_TAP_MS);
  const footer = (
    <>
      {action && <Button {...action} icon="refresh" isLocked={isLocked} />}
      <Button
        label={t('common.finish')}
        tone={action ? 'neutral' : 'primary'}
        isLocked={isLocked}
        onPress={() => navigation.goBack()}
      />
    </>
  );
  return (
    <StackScreen title={title} exitKind="close" footer={footer}>
      {children}
    </StackScreen>
  );
}
