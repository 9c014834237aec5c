import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getName } from '@/content/names';
import {
  isReminderOn,
  openName,
  pickTime,
  pressControl,
  pressInOrder,
  pressRow,
  setReminderOn,
} from '@test/support/actions';
import { answerQuiz, startQuiz } from '@test/support/drills';
import { renderApp } from '@test/support/renderApp';

const PERMISSION_MESSAGE = /n’est pas autorisée à envoyer des notifications/;

async function renderSettings() {
  const app = await renderApp();
  await pressControl('Réglages');
  return app;
}

async function renderEnabledReminder() {
  const app = await renderSettings();
  await setReminderOn(true);
  return app;
}

async function chooseName(nameId) {
  await pressControl(/^Nom, /);
  await openName(nameId);
}

async function tapNotification(app, notification) {
  await act(async () => app.reminderScheduler.tap(notification));
}

describe('settings', () => {
  test('acceptance check 10: with permission, it fires at 08:00 and opens name 10', async () => {
    const app = await renderSettings();
    await pressControl(/^Heure, /);
    await pickTime(8, 0);
    await chooseName(10);
    expect(app.reminderScheduler.calls).not.toContain('requestPermission');

    await setReminderOn(true);
    const notification = app.reminderScheduler.fireAt(8, 0);
    const { phonetic, translationFr } = getName(10);
    expect(notification).toMatchObject({
      title: 'Nom du jour',
      body: `${phonetic} · ${translationFr}`,
    });

    await tapNotification(app, notification);
    expect(screen.getByText('10 / 99')).toBeOnTheScreen();
  });

  test('acceptance check 10: a refusal leaves the switch off and shows the message', async () => {
    const app = await renderSettings();
    app.reminderScheduler.refusePermission();

    await setReminderOn(true);
    expect(isReminderOn()).toBe(false);
    expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();
    expect(app.reminderScheduler.getSchedules()).toEqual([]);

    await pressControl('Ouvrir les réglages du téléphone');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a revoked permission turns the switch off on return to the foreground', async () => {
    const app = await renderEnabledReminder();
    expect(isReminderOn()).toBe(true);

    app.reminderScheduler.revokePermission();
    await app.resumeAt('2027-01-11T11:00');

    expect(isReminderOn()).toBe(false);
    expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();
  });

  test('a scheduling error leaves the switch off and shows the message', async () => {
    const app = await renderSettings();
    app.reminderScheduler.startFailing();

    await setReminderOn(true);

    expect(isReminderOn()).toBe(false);
    expect(screen.getByText(/^Le rappel n’a pas pu être programmé/)).toBeOnTheScreen();
  });

  test('a new time replaces the schedule and updates the preview', async () => {
    const app = await renderEnabledReminder();

    await pressControl('Heure, 08:00');
    await pickTime(21, 5);

    expect(app.reminderScheduler.getSchedules()).toMatchObject([{ hour: 21, minute: 5 }]);
    expect(screen.getByText('Aperçu · chaque jour vers 21:05')).toBeOnTheScreen();
  });

  test('"Prochain nom à apprendre" follows the progress', async () => {
    const app = await renderEnabledReminder();
    await chooseName(10);
    await pressInOrder(/^Nom, /, /^Prochain nom à apprendre/, 'Noms');

    await pressRow(1);
    await pressInOrder('Marquer comme appris', 'Retour', 'Réglages');

    expect(app.reminderScheduler.getSchedules()).toMatchObject([{ nameId: 2 }]);
    expect(screen.getByTestId('notification-preview')).toHaveTextContent(getName(2).phonetic, {
      exact: false,
    });
  });

  test.each([
    ['turning it off keeps', () => setReminderOn(false), getName(10).phonetic],
    ['deleting it clears', () => pressControl('Supprimer le rappel'), 'Prochain nom à apprendre'],
  ])('%s the name, and cancels the schedule', async (_title, endReminder, expectedName) => {
    const app = await renderEnabledReminder();
    await chooseName(10);

    await endReminder();

    expect(isReminderOn()).toBe(false);
    expect(screen.getByLabelText(`Nom, ${expectedName}`)).toBeOnTheScreen();
    expect(app.reminderScheduler.getSchedules()).toEqual([]);
  });
});

describe('a notification tap', () => {
  test('from a cold start it opens the name, with the Names tab behind it', async () => {
    const app = await renderApp();

    await app.restart(() => app.reminderScheduler.tap({ nameId: 10 }));
    expect(screen.getByText('10 / 99')).toBeOnTheScreen();

    await pressControl('Retour');
    expect(screen.getByLabelText('Noms')).toBeSelected();
  });

  test('it is not repeated on return to the foreground or on the next launch', async () => {
    const app = await renderApp();
    await app.restart(() => app.reminderScheduler.tap({ nameId: 10 }));
    await pressControl('Retour');

    await app.resumeAt('2027-01-11T11:00');
    expect(screen.queryByText('10 / 99')).toBeNull();

    await app.restart();
    expect(screen.queryByText('10 / 99')).toBeNull();
  });

  test('the next day it opens the same name again, from any other detail', async () => {
    const app = await renderApp();
    await tapNotification(app, { nameId: 10 });
    await pressControl('Nom suivant');

    await app.resumeAt('2027-01-12T08:00');
    await tapNotification(app, { nameId: 10 });

    expect(screen.getByText('10 / 99')).toBeOnTheScreen();
  });

  test.each([100, null])('with nameId %p it opens the Names tab', async (nameId) => {
    const app = await renderSettings();
    await pressControl(/^À propos/);

    await tapNotification(app, { nameId });

    expect(screen.getByLabelText('Noms')).toBeSelected();
  });

  test.each([
    ['Quitter', '10 / 99'],
    ['Reprendre', '2/10'],
  ])('during a drill it asks first, and "%s" shows %s', async (label, expectedText) => {
    const app = await renderApp();
    await startQuiz();
    await answerQuiz(true);

    await tapNotification(app, { nameId: 10 });
    await pressControl(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
