import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** The returned function is stable, so memoised rows can take it as a prop. */
export function useOpenName(): (nameId: number) => void {
  const navigation = useNavigation();
  return useCallback((nameId) => navigation.navigate('NameDetail', { nameId }), [navigation]);
}
