import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getStorageKey, parseRecord, RECORD_NAMES } from '@/stores/recordFormat';
import { createSeededRandom } from '@test/builders';
import {
  advanceTime,
  ANIMATION_MS,
  dragGesture,
  getLabel,
  getOpenDialog,
  isReminderOn,
  pressControl,
  setReminderOn,
} from '@test/support/actions';
import { renderApp } from '@test/support/renderApp';

/** Each platform performs half of the 2,000 actions, with its own seeds. */
const SEEDS = Platform.select({ ios: [1, 2, 3, 4, 5], android: [6, 7, 8, 9, 10] });
const ACTIONS_PER_SEED = 200;
const CONTROL_ROLES = ['button', 'radio', 'switch', 'tab'];
const DRILL_LABEL = /^(Commencer|Continuer|Je sais|À revoir|Suivant|Reprendre)$/;
const INPUT_TEXTS = ['', '1', '3', '99', '0', 'rahman', 'zzz', '.*(', 'الملك', '٧', '🙂'];
const HOUR_MS = 3_600_000;
const CLOCK_CHANGE_HOURS = [1, 14, 24, 24, 72, 1500, -24, -72];

/** The host elements that a finger can reach. One traversal is much faster than role queries. */
function getReachableElements(element = getOpenDialog() ?? screen.container, elements = []) {
  if (typeof element === 'string' || element.props['aria-hidden']) return elements;
  elements.push(element);
  element.children.forEach((child) => getReachableElements(child, elements));
  return elements;
}

function isEnabledControl({ props }) {
  return CONTROL_ROLES.includes(props.role) && !props.accessibilityState?.disabled;
}

function isTab({ props }) {
  return props.accessibilityState?.selected !== undefined;
}

/** Uniform presses alone would rarely take a drill to its end. */
function isDrillControl(control) {
  return control.props.testID === 'quiz-option' || DRILL_LABEL.test(getLabel(control));
}

/** Returns the function that performs one random action. */
function createRandomUser(app, getRandomNumber) {
  function pickItem(items) {
    return items[Math.floor(getRandomNumber() * items.length)];
  }

  /** Presses one of the controls that satisfy `isPreferred`, or any control if there is none. */
  async function pressControl(isPreferred = () => true) {
    const controls = getReachableElements().filter(isEnabledControl);
    await fireEvent.press(pickItem(controls.filter(isPreferred)) ?? pickItem(controls));
  }

  async function restartApp() {
    await app.restart(() => jest.setSystemTime(getChangedTime()));
    await pressControl(isTab);
  }

  async function editField() {
    const fields = getReachableElements().filter(({ type }) => /TextInput|Switch/.test(type));
    const field = pickItem(fields);
    if (!field) await pressControl();
    else if (field.type === 'TextInput') await fireEvent.changeText(field, pickItem(INPUT_TEXTS));
    else await setReminderOn(!isReminderOn());
  }

  async function swipeContent() {
    const labels = getReachableElements().map(getLabel);
    const widthRatio = pickItem([-0.5, -0.1, 0.5]);
    if (labels.includes('Je sais')) await dragGesture('flashcard', widthRatio);
    else if (labels.some((label) => /^Marquer /.test(label)))
      await dragGesture('name-pager', widthRatio);
    else await pressControl();
  }

  function getChangedTime() {
    return Date.now() + pickItem(CLOCK_CHANGE_HOURS) * HOUR_MS;
  }

  const weightedActions = [
    [32, pressControl],
    [35, () => pressControl(isDrillControl)],
    [6, () => pressControl(isTab)],
    [5, editField],
    [7, swipeContent],
    [7, () => app.pressAndroidBack()],
    [2, () => advanceTime(5000)],
    [2, () => app.resumeAt(getChangedTime())],
    [2, restartApp],
    [1, () => act(async () => app.reminderScheduler.tap({ nameId: pickItem([1, 99, null]) }))],
    [1, () => act(async () => app.audioPlayer.takeAudioFocus())],
  ];
  const actions = weightedActions.flatMap(([weight, action]) => Array(weight).fill(action));

  return async () => {
    await pickItem(actions)();
    await advanceTime(pickItem([0, ANIMATION_MS, ANIMATION_MS]));
  };
}

function getInvalidRecordNames(storage) {
  return RECORD_NAMES.filter((name) => {
    const text = storage.entries.get(getStorageKey(name));
    return text !== undefined && parseRecord(name, text).status !== 'valid';
  });
}

// A render error fails the test too, because React logs it with `console.error`.
describe('2,000 random user actions, with restarts and date changes', () => {
  test.each(SEEDS)('seed %i causes no error and keeps the records valid', async (seed) => {
    const app = await renderApp();
    const performRandomAction = createRandomUser(app, createSeededRandom(seed));
    await pressControl('Apprendre');

    for (let index = 0; index < ACTIONS_PER_SEED; index++) {
      await performRandomAction();

      expect(getInvalidRecordNames(app.storage)).toEqual([]);
      expect(app.audioPlayer.getAudibleNameIds().length).toBeLessThanOrEqual(1);
    }
  });
});
