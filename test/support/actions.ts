import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

/** Longer than any transition, and than the delay that guards against a double tap. */
export const ANIMATION_MS = 350;

const ROW_LABEL = /^(\d+)\. /;

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getOpenDialog() {
  return screen.container.queryAll((element) => element.type === 'Modal').at(-1);
}

/** The queries of what a finger can reach: an open dialog covers the screen. */
function getReachableQueries() {
  const dialog = getOpenDialog();
  return dialog ? within(dialog) : screen;
}

/** Presses the one visible control whose accessibility label matches `label`. */
export async function pressControl(label) {
  await fireEvent.press(getReachableQueries().getByLabelText(label));
}

export async function pressInOrder(...labels) {
  for (const label of labels) await pressControl(label);
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function typeSearchQuery(query) {
  await typeText('Rechercher un nom', query);
}

/** `widthRatio` is the signed length of the dragGesture, as a share of the window width. */
export async function dragGesture(gestureTestId, widthRatio) {
  const event = { translationX: widthRatio * Dimensions.get('window').width, velocityX: 0 };
  const gesture = createGestureController(gestureTestId);
  await act(async () => {
    gesture.begin();
    gesture.activate();
    gesture.update(event);
    gesture.end(event);
  });
}

export async function swipeGesture(gestureTestId, direction) {
  await dragGesture(gestureTestId, direction === 'right' ? 0.5 : -0.5);
  await advanceTime(ANIMATION_MS);
}

export function getLabel(element) {
  return element.props.accessibilityLabel ?? element.props['aria-label'];
}

export function getRows() {
  return screen.queryAllByLabelText(ROW_LABEL);
}

export function getRowIds() {
  return getRows().map((row) => Number(ROW_LABEL.exec(getLabel(row))[1]));
}

export function getRow(nameId) {
  return screen.getByLabelText(new RegExp(`^${nameId}\\. `));
}

export async function pressRow(nameId) {
  await fireEvent.press(getRow(nameId));
}

/** Opens a detail from the Names tab, where only the first rows are mounted. */
export async function openName(nameId) {
  await typeSearchQuery(String(nameId));
  await pressRow(nameId);
}

/** Reports a viewport taller than the list, so that the virtualised list mounts every row. */
export async function mountAllRows() {
  const list = screen.getByTestId('name-list');
  const layout = { x: 0, y: 0, width: 390, height: 20_000 };
  await fireEvent(list, 'layout', { nativeEvent: { layout } });
  await fireEvent(list, 'contentSizeChange', layout.width, layout.height);
  let rowCount;
  do {
    rowCount = getRows().length;
    await advanceTime(100);
  } while (getRows().length > rowCount);
}

/** Chooses a time in the open picker of the current platform. */
export async function pickTime(hour, minute) {
  const date = new Date(2027, 0, 11, hour, minute);
  if (Platform.OS === 'android') {
    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await act(async () => options.onValueChange({}, date));
  } else {
    await fireEvent(getTimeWheels(), 'valueChange', {}, date);
    await pressControl('Valider');
  }
}

export function getTimeWheels() {
  return screen.container.queryAll((element) => element.type === 'DateTimePicker')[0];
}

/** Returns the function that lists the labels of the `elements` that have re-rendered since. */
export function trackRenders(elements) {
  const initialProps = elements.map((element) => element.props);
  return () =>
    elements.filter((element, index) => element.props !== initialProps[index]).map(getLabel);
}

/** Waits first, because a summary ignores its buttons for the length of a double tap. */
export async function pressOnSummary(label) {
  await advanceTime(ANIMATION_MS);
  await pressControl(label);
}

export function getLastAnnouncement() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.lastCall[0];
}

/** `toBeChecked` does not recognise Android's host switch, whose state is its `on` prop. */
export function isReminderOn() {
  const { props } = screen.getByLabelText('Rappel quotidien');
  return Platform.OS === 'android' ? props.on : props.value;
}

export async function setReminderOn(isOn) {
  await fireEvent(screen.getByLabelText('Rappel quotidien'), 'valueChange', isOn);
}
