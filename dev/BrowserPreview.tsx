import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';

import { App } from '@/App';
import type { AppServices } from '@/services/appServices';
import { createExpoAudioPlayer } from '@/services/expoAudioPlayer';

import { BrowserTimePicker } from './BrowserTimePicker';
import { createBrowserReminderScheduler } from './browserReminderScheduler';
import { DevPanel } from './DevPanel';
import { ignoreKnownWarning } from './ignoreKnownWarning';
import { createSampleEntries, isSampleName } from './sampleRecords';

/** `?sample=threeWeeks` replaces the stored records once; a reload then keeps what was learnt. */
function loadRequestedSample(): void {
  const url = new URL(window.location.href);
  const sampleName = url.searchParams.get('sample');
  if (!isSampleName(sampleName)) {
    return;
  }
  for (const [key, text] of createSampleEntries(sampleName, new Date())) {
    window.localStorage.setItem(key, text);
  }
  url.searchParams.delete('sample');
  window.history.replaceState(null, '', url);
}

ignoreKnownWarning();
loadRequestedSample();

const reminderScheduler = createBrowserReminderScheduler();

const browserServices: AppServices = {
  storage: AsyncStorage,
  reminderScheduler,
  audioPlayer: createExpoAudioPlayer(),
  TimePicker: BrowserTimePicker,
};

export function BrowserPreview(): ReactElement {
  return (
    <>
      <App services={browserServices} />
      <DevPanel reminderScheduler={reminderScheduler} />
    </>
  );
}
