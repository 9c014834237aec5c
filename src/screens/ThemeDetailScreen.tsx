import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DrillFooter } from '@/components/learn/DrillFooter';
import { NameList } from '@/components/names/NameList';
import { ThemeHero } from '@/components/names/ThemeHero';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/constants/layout';
import { getTheme } from '@/content/themes';
import { createNameItems } from '@/domain/nameList';
import { useAppStores } from '@/hooks/useAppStores';
import { useOpenName } from '@/hooks/useOpenName';
import type { StackRouteProps } from '@/navigation/routes';

export function ThemeDetailScreen({ route }: StackRouteProps<'ThemeDetail'>): ReactElement {
  const { t } = useTranslation();
  const { learningActions } = useAppStores();
  const openName = useOpenName();
  const theme = getTheme(route.params.themeId);

  useEffect(() => learningActions.recordThemeVisit(theme.id), [learningActions, theme.id]);

  return (
    <Screen>
      <ScreenHeader title={t('themes.detailTitle')} />
      <NameList
        items={createNameItems(theme.nameIds)}
        onPressName={openName}
        header={<ThemeHero theme={theme} />}
        bottomPadding={SPACING.lg}
      />
      <DrillFooter nameIds={theme.nameIds} />
    </Screen>
  );
}
