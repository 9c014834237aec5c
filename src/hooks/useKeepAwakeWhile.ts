import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

export function useKeepAwakeWhile(isActive: boolean): void {
  const tag = useId();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const activation = activateKeepAwakeAsync(tag);
    // A refusal only lets the screen turn off; playback continues.
    activation.catch(() => undefined);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  }, [isActive, tag]);
}
