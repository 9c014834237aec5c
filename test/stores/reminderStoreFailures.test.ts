import fc from 'fast-check';

import { NAME_IDS } from '@/content/names';
import { getReminderBody, getReminderNameId } from '@/domain/reminder';
import { updateSettings } from '@/stores/recordStore';

import { flushPromises, launchApp } from './reminderTestApp';

const SCHEDULER_METHODS = [
  'requestPermission',
  'getPermission',
  'getSchedule',
  'cancel',
  'schedule',
];

function expectTurnedOff(app, problem) {
  expect(app.getReminder()).toMatchObject({ enabled: false, scheduledNotificationId: null });
  expect(app.getState()).toMatchObject({ problem, scheduledNameId: null });
  expect(app.scheduler.getSchedules()).toEqual([]);
}

describe('permission', () => {
  test('is requested only when the switch is turned on', async () => {
    const app = await launchApp();
    await app.editReminder({ hour: 9 });
    expect(app.scheduler.calls).not.toContain('requestPermission');
    await app.turnOn();
    await app.editReminder({ hour: 10 });
    await app.relaunch();
    expect(app.scheduler.calls.filter((call) => call === 'requestPermission')).toHaveLength(1);
  });

  test('turns the switch back off when refused, and the message outlasts the dialog', async () => {
    const app = await launchApp();
    app.scheduler.refusePermission();
    await app.turnOn();
    await app.synchronizeSchedule();
    expectTurnedOff(app, 'permissionDenied');
  });

  test('is not taken as refused when the app returns to the foreground before the answer', async () => {
    const app = await launchApp();
    const { requestPermission } = app.scheduler;
    app.scheduler.requestPermission = () => flushPromises().then(requestPermission);
    await Promise.all([app.turnOn(), app.synchronizeSchedule()]);
    expect(app.getState()).toMatchObject({ problem: null, scheduledNameId: 1 });
  });

  test('turns the switch off on return to the foreground when revoked', async () => {
    const app = await launchApp();
    await app.turnOn();
    app.scheduler.revokePermission();
    await app.synchronizeSchedule();
    expectTurnedOff(app, 'permissionDenied');
  });

  test('removes the message, and leaves the switch off, once allowed in the settings', async () => {
    const app = await launchApp();
    app.scheduler.refusePermission();
    await app.turnOn();
    app.scheduler.grantPermission();
    await app.synchronizeSchedule();
    expectTurnedOff(app, null);
  });
});

describe('scheduler errors', () => {
  test.each(['requestPermission', 'getSchedule', 'cancel', 'schedule'])(
    'leaves the switch off when %s throws',
    async (methodName) => {
      const app = await launchApp();
      app.scheduler.startFailing(methodName);
      await app.turnOn();
      expectTurnedOff(app, 'schedulingFailed');
    },
  );

  test('removes the message when a second attempt succeeds', async () => {
    const app = await launchApp();
    app.scheduler.startFailing();
    await app.turnOn();
    app.scheduler.stopFailing();
    await app.turnOn();
    expect(app.getState()).toMatchObject({ problem: null, scheduledNameId: 1 });
  });

  test('repeats a failed cancellation on return to the foreground', async () => {
    const app = await launchApp();
    await app.turnOn();
    app.scheduler.startFailing('cancel');
    await app.turnOff();
    app.scheduler.stopFailing();
    await app.synchronizeSchedule();
    expectTurnedOff(app, null);
  });
});

describe('random interleavings', () => {
  const createStep = (type, value = fc.constant(null)) =>
    fc.record({ type: fc.constant(type), value });
  const changes = fc.record(
    {
      hour: fc.nat(23),
      mode: fc.constantFrom('fixed', 'nextToLearn'),
      nameId: fc.constantFrom(...NAME_IDS),
    },
    { requiredKeys: [] },
  );
  const userSteps = [
    ...['turnOn', 'turnOn', 'turnOff', 'removeReminder', 'synchronizeSchedule'].map((type) =>
      createStep(type),
    ),
    createStep('editReminder', changes),
    createStep('setMasteredCount', fc.constantFrom(0, 1, 98, 99)),
    createStep('setLanguage', fc.constantFrom('fr', 'en', 'ar')),
  ];
  const failureSteps = [
    ...['grantPermission', 'revokePermission', 'stopFailing'].map((type) => createStep(type)),
    createStep('startFailing', fc.constantFrom(...SCHEDULER_METHODS)),
  ];

  /** Each step has a delay: the number of scheduler calls that complete before the next step. */
  const createScenario = (steps) =>
    fc.array(fc.tuple(fc.oneof(...steps), fc.nat(4)), { maxLength: 30, size: 'max' });

  function runStep(app, { type, value }) {
    if (type === 'setMasteredCount') return app.setMasteredIds(NAME_IDS.slice(0, value));
    if (type === 'setLanguage') return updateSettings(app.recordStore, { language: value });
    return (app[type] ?? app.scheduler[type])(value);
  }

  async function runScenario(scenario, taskScheduler) {
    const app = await launchApp();
    for (const methodName of SCHEDULER_METHODS) {
      app.scheduler[methodName] = taskScheduler.scheduleFunction(app.scheduler[methodName]);
    }
    const actions = [];
    for (const [step, delay] of scenario) {
      actions.push(runStep(app, step));
      for (let index = 0; index < delay; index++) {
        await new Promise(setImmediate);
        if (taskScheduler.count() > 0) await taskScheduler.waitNext(1);
      }
    }
    await taskScheduler.waitFor(Promise.all(actions));
    await taskScheduler.waitIdle();
    return app;
  }

  function expectScheduleToMatchRecords(app) {
    const { reminder, progress, settings } = app.recordStore.getState();
    const { scheduledNameId } = app.getState();
    if (!reminder?.enabled) {
      expect([app.scheduler.getSchedules(), scheduledNameId]).toEqual([[], null]);
      return;
    }
    const nameId = getReminderNameId(reminder, progress) ?? 50;
    const body = getReminderBody(nameId, settings.language);
    expect(app.scheduler.getSchedules()).toMatchObject([{ hour: reminder.hour, nameId, body }]);
    expect(app.getState()).toMatchObject({ problem: null, scheduledNameId: nameId });
  }

  test("end with the schedule and the switch as the user's last actions left them", () =>
    fc.assert(
      fc.asyncProperty(createScenario(userSteps), fc.scheduler(), async (scenario, tasks) => {
        const app = await runScenario(scenario, tasks);
        const lastSwitchAction = scenario
          .map(([step]) => step.type)
          .findLast((type) => ['turnOn', 'turnOff', 'removeReminder'].includes(type));
        expect(app.getReminder()?.enabled ?? false).toBe(lastSwitchAction === 'turnOn');
        expectScheduleToMatchRecords(app);
      }),
    ));

  test('never reject, and recover from any failure on return to the foreground', () =>
    fc.assert(
      fc.asyncProperty(
        createScenario([...userSteps, ...failureSteps]),
        fc.scheduler(),
        async (scenario, tasks) => {
          const app = await runScenario(scenario, tasks);
          app.scheduler.stopFailing();
          await tasks.waitFor(app.synchronizeSchedule());
          expectScheduleToMatchRecords(app);
        },
      ),
    ));
});
