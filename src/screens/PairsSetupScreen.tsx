import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MODE_ICONS } from '@/components/learn/modeIcons';
import { SetupIntro } from '@/components/learn/SetupIntro';
import { LevelCard } from '@/components/pairs/LevelCard';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import { PAIRS_LEVELS } from '@/domain/records';
import type { StackRouteProps } from '@/navigation/routes';

export function PairsSetupScreen({ navigation }: StackRouteProps<'PairsSetup'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('pairs.title')}>
      <SetupIntro icon={MODE_ICONS.pairs} text={t('pairs.intro')} />
      <Section title={t('pairs.levelTitle')}>
        {PAIRS_LEVELS.map((level) => (
          <LevelCard
            key={level}
            level={level}
            onPress={() => navigation.replace('Pairs', { level })}
          />
        ))}
      </Section>
    </StackScreen>
  );
}
