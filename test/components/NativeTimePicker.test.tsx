import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from '@/components/settings/NativeTimePicker';
import '@/locales/i18n';
import { getTimeWheels, pickTime, pressControl } from '@test/support/actions';

const isAndroid = Platform.OS === 'android';
const onConfirm = jest.fn();
const onCancel = jest.fn();

function createPicker() {
  const initialTime = { hour: 20, minute: 30 };
  return <NativeTimePicker initialTime={initialTime} onConfirm={onConfirm} onCancel={onCancel} />;
}

function getNativeProps() {
  return isAndroid ? DateTimePickerAndroid.open.mock.lastCall[0] : getTimeWheels().props;
}

beforeEach(async () => {
  jest.clearAllMocks();
  await render(createPicker());
});

test('it opens a 24-hour picker on the initial time', () => {
  const { value, ...options } = getNativeProps();

  expect([value.getHours(), value.getMinutes()]).toEqual([20, 30]);
  expect(options).toMatchObject({
    mode: 'time',
    ...(isAndroid ? { is24Hour: true } : { locale: 'fr-FR' }),
  });
});

test('it confirms the chosen time once', async () => {
  await pickTime(0, 5);

  expect(onConfirm.mock.calls).toEqual([[{ hour: 0, minute: 5 }]]);
});

test('cancelling confirms no time', async () => {
  await (isAndroid ? getNativeProps().onDismiss() : pressControl('Annuler'));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('the system dialog opens only on Android, and not again on a re-render', async () => {
  await screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
