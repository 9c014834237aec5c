import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameList } from '@/components/names/NameList';
import { NamesHero } from '@/components/names/NamesHero';
import { NoSearchResult } from '@/components/names/NoSearchResult';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { createNameItems, createThemeItems } from '@/domain/nameList';
import { useNameSearch } from '@/hooks/useNameSearch';
import { useOpenName } from '@/hooks/useOpenName';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

const VIEWS = ['all', 'themes'] as const;

export function NamesScreen(): ReactElement {
  const { t } = useTranslation();
  const openName = useOpenName();
  const { contentPadding } = useTabBarLayout();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const { query, changeQuery, items, listRef } = useNameSearch(
    view === 'all' ? createNameItems : createThemeItems,
  );
  useScrollToTop(listRef);

  return (
    <Screen hasHeroTop>
      <NamesHero>
        <SearchField query={query} onChange={changeQuery} />
      </NamesHero>
      <NameList
        ref={listRef}
        items={items}
        onPressName={openName}
        header={
          <SegmentedControl
            label={t('names.viewLabel')}
            options={VIEWS.map((value) => ({ value, label: t(`names.view.${value}`) }))}
            value={view}
            onChange={setView}
          />
        }
        emptyState={<NoSearchResult onClear={() => changeQuery('')} />}
        bottomPadding={contentPadding}
      />
    </Screen>
  );
}
