// The date and time pickers' own JavaScript runs in the tests. Only their native halves, Android's
// dialogs and iOS's view, are stood in for, and like the real ones they read the device's zone.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dialogs } from './pickerDialogs';
import { tap } from './app';

const androidDialog = () => {
  const { resolve, options } = dialogs.at(-1);
  return {
    ...options,
    async confirm(timestamp) {
      dialogs.pop();
      const action = options.is24Hour === undefined ? 'dateSetAction' : 'timeSetAction';
      const utcOffset = -new Date(timestamp).getTimezoneOffset();
      await act(async () => resolve({ action, timestamp, utcOffset }));
    },
  };
};

const iosPicker = () => {
  const view = screen.UNSAFE_getByType('RNDateTimePicker');
  return {
    ...view.props,
    value: view.props.date,
    async confirm(timestamp) {
      fireEvent(view, 'change', { nativeEvent: { timestamp } });
      await tap('Done');
    },
  };
};

/** The picker of the field with this label, opened unless it is: `{value, minimumDate, confirm}`. */
export async function openPicker(label) {
  if (dialogs.length === 0) await tap(label);
  return Platform.OS === 'ios' ? iosPicker() : androidDialog();
}

/** Picks a day such as "2027-07-10". */
export async function pickDate(label, day) {
  const picker = await openPicker(label);
  await picker.confirm(new Date(`${day}T12:00`).getTime());
}

/** Picks a clock time such as "10:00". */
export async function pickTime(label, time) {
  const picker = await openPicker(label);
  await picker.confirm(new Date(picker.value).setHours(...time.split(':')));
}
