import { type CSSProperties, type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { BrowserReminderScheduler } from './browserReminderScheduler';
import { SAMPLE_NAMES } from './sampleRecords';

/** From this width, the panel fits in the margin beside the app's content column. */
const MIN_WINDOW_WIDTH = 1100;

/** Loads sample records, and plays the part of the phone's notification system. */
export function DevPanel({
  reminderScheduler: { systemStore, tapNotification },
}: {
  reminderScheduler: BrowserReminderScheduler;
}): ReactElement | null {
  const { width } = useWindowDimensions();
  const { permission, schedule } = useStore(systemStore);
  const [notification, setNotification] = useState<typeof schedule>(null);

  function openNotification(nameId: number): void {
    setNotification(null);
    tapNotification(nameId);
  }

  if (width < MIN_WINDOW_WIDTH) {
    return null;
  }
  return (
    <aside lang="en" aria-label="Development tools" style={PANEL_STYLE}>
      <strong>Sample records</strong>
      {SAMPLE_NAMES.map((sampleName) => (
        <a key={sampleName} href={`?sample=${sampleName}`}>
          {sampleName}
        </a>
      ))}
      <strong>Notifications</strong>
      <label>
        <input
          type="checkbox"
          checked={permission === 'granted'}
          onChange={({ target }) =>
            systemStore.setState({ permission: target.checked ? 'granted' : 'denied' })
          }
        />
        Grant permission
      </label>
      <button disabled={schedule === null} onClick={() => setNotification(schedule)}>
        Fire the reminder
      </button>
      {notification && (
        <button onClick={() => openNotification(notification.nameId)}>
          {notification.title}: {notification.body}
        </button>
      )}
    </aside>
  );
}

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  left: 16,
  bottom: 16,
  width: 170,
  display: 'grid',
  gap: 8,
  padding: 12,
  borderRadius: 12,
  border: '1px solid #ccc',
  background: '#fff',
  color: '#222',
  font: '13px sans-serif',
};
