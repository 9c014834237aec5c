import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MasteryFooter } from '@/components/detail/MasteryFooter';
import { NamePager } from '@/components/detail/NamePager';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { NAME_COUNT } from '@/content/names';
import { useReadingTimer } from '@/hooks/useReadingTimer';
import type { StackRouteProps } from '@/navigation/routes';

export function NameDetailScreen({ route }: StackRouteProps<'NameDetail'>): ReactElement {
  const [nameId, setNameId] = useState(route.params.nameId);
  useReadingTimer(nameId);

  return (
    <Screen hasHeroTop>
      <HeroSurface shape="plain" style={styles.header}>
        <ScreenHeader title={`${nameId} / ${NAME_COUNT}`} isOnHero />
      </HeroSurface>
      <NamePager nameId={nameId} onChange={setNameId} />
      <MasteryFooter nameId={nameId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
