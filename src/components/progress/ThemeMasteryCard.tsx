import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemeMasteryRow } from '@/components/names/ThemeMasteryRow';
import { Card } from '@/components/ui/Card';
import { THEMES } from '@/content/themes';

export function ThemeMasteryCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('progress.themes')}>
      <View>
        {THEMES.map((theme) => (
          <ThemeMasteryRow key={theme.id} theme={theme} />
        ))}
      </View>
    </Card>
  );
}
