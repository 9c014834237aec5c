import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { READING_MS } from '@/constants/timing';

import { useAppStores, useIsForeground } from './useAppStores';

/** Records one reading when `nameId` has been visible for `READING_MS` in total. */
export function useReadingTimer(nameId: number): void {
  const { learningActions } = useAppStores();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isVisible = isFocused && isForeground;
  const readingRef = useRef({ nameId, visibleMs: 0, isRecorded: false });

  useEffect(() => {
    if (readingRef.current.nameId !== nameId) {
      readingRef.current = { nameId, visibleMs: 0, isRecorded: false };
    }
    const reading = readingRef.current;
    if (!isVisible || reading.isRecorded) {
      return undefined;
    }

    const visibleSince = Date.now();
    const timer = setTimeout(() => {
      reading.isRecorded = true;
      learningActions.recordReading(nameId);
    }, READING_MS - reading.visibleMs);

    return () => {
      clearTimeout(timer);
      reading.visibleMs += Date.now() - visibleSince;
    };
  }, [isVisible, learningActions, nameId]);
}
