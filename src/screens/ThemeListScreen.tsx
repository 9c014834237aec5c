import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MODE_ICONS } from '@/components/learn/modeIcons';
import { SetupIntro } from '@/components/learn/SetupIntro';
import { ThemeMasteryRow } from '@/components/names/ThemeMasteryRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { THEMES } from '@/content/themes';

export function ThemeListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('themes.title')}>
      <SetupIntro icon={MODE_ICONS.themes} text={t('themes.intro')} />
      <RowGroup>
        {THEMES.map((theme) => (
          <ThemeMasteryRow key={theme.id} theme={theme} hasDescription />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
