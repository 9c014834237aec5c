import { act, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { App } from '@/App';
import { NativeTimePicker } from '@/components/settings/NativeTimePicker';
import { INITIAL_RECORDS } from '@/domain/records';
import { getStorageKey, parseRecord, serializeRecord } from '@/stores/recordFormat';
import { createSeededRandom } from '@test/builders';
import { createFakeAudioPlayer } from '@test/fakes/fakeAudioPlayer';
import { createFakeReminderScheduler } from '@test/fakes/fakeReminderScheduler';
import { createFakeStorage } from '@test/fakes/fakeStorage';

import { advanceTime, getOpenDialog } from './actions';

/** A Monday, in the local time zone. */
const DEFAULT_NOW = '2027-01-11T10:00';

/** Replaces `emitter.addEventListener`, and returns the live set of its listeners. */
function captureListeners(emitter) {
  const listeners = new Set();
  emitter.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

function serializeRecords(records) {
  return Object.fromEntries(
    Object.entries(records).map(([name, value]) => [
      getStorageKey(name),
      serializeRecord(name, value),
    ]),
  );
}

/**
 * Launches the whole app on fake services, a fake clock and a seeded `Math.random`.
 * `records` are stored before the launch; `storage` replaces them.
 */
export async function renderApp({
  records = {},
  now = DEFAULT_NOW,
  storage = createFakeStorage(serializeRecords(records)),
  reminderScheduler = createFakeReminderScheduler(),
} = {}) {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(Math, 'random').mockImplementation(createSeededRandom());
  const appStateListeners = captureListeners(AppState);
  const backListeners = captureListeners(BackHandler);

  async function launchApp() {
    app.audioPlayer = createFakeAudioPlayer();
    const services = {
      storage,
      reminderScheduler,
      audioPlayer: app.audioPlayer,
      TimePicker: NativeTimePicker,
    };
    await render(<App services={services} />);
    await advanceTime(0);
  }

  async function changeAppState(appState) {
    await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  }

  const app = {
    storage,
    reminderScheduler,
    /** Replaced on each launch, as the native player is. */
    audioPlayer: null,

    /** The value that the next launch would load. */
    getStoredRecord(name) {
      const text = storage.entries.get(getStorageKey(name));
      return text === undefined ? INITIAL_RECORDS[name] : parseRecord(name, text).value;
    },

    /** Ends the process, runs `whileClosed`, and launches again on the same storage. */
    async restart(whileClosed = () => undefined) {
      await screen.unmount();
      whileClosed();
      await launchApp();
    },

    enterBackground: () => changeAppState('background'),
    enterForeground: () => changeAppState('active'),

    /** Suspends the app, so that no timer fires, and resumes it at `date`. */
    async resumeAt(date) {
      await app.enterBackground();
      jest.setSystemTime(new Date(date));
      await app.enterForeground();
    },

    /** As on Android, an open dialog takes the press; otherwise the newest listener comes first. */
    async pressAndroidBack() {
      const dialog = getOpenDialog();
      await act(async () =>
        dialog
          ? dialog.props.onRequestClose()
          : [...backListeners].reverse().some((listener) => listener()),
      );
    },
  };

  await launchApp();
  return app;
}
