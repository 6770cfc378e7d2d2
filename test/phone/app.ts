// Launching the whole app on the stand-in phone, and using it by the names on its controls.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import escapeRegExp from 'lodash/escapeRegExp';
import { AppState, Dimensions, Modal, Platform } from 'react-native';

import { openDatabase } from '@/db/open';
import { readWorkspace, replaceWorkspace } from '@/db/workspace';
import { openOnce } from '@/state/opening';

import { phone } from './standIns';

export { screen };

const stored = () =>
  openDatabase(phone.connection, { now: () => new Date().toISOString(), newId: () => 'unused' });

export const dump = async () => (await stored()).read(readWorkspace);

/** Lets reads, writes and navigation run their course. */
export async function settle() {
  for (let turn = 0; turn < 6; turn += 1) await act(() => jest.advanceTimersByTimeAsync(100));
}

export function resize({ width = 390, height = 844, fontScale = 1 }) {
  const size = { width, height, fontScale, scale: 3 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

export async function launch(
  url = '/',
  { data = undefined, now = '2027-01-06T09:00:00.000Z', window = {} } = {}
) {
  jest.useFakeTimers({ now: new Date(now) });
  jest.mocked(AppState.addEventListener).mockClear();
  openOnce.cache.clear();
  resize(window);
  if (data) await (await stored()).write([], (session) => replaceWorkspace(session, data));
  const app = renderRouter('./app', { initialUrl: url });
  await settle();
  return app;
}

/** As when the phone ends the app in the background. */
export function relaunch(url, options = {}) {
  screen.unmount();
  return launch(url, options);
}

export async function returnToForeground() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([event]) => event === 'change');
  act(() => listeners.forEach(([, listener]) => listener('active')));
  await settle();
}

export const control = (name, role = 'button') => screen.getByRole(role, { name });

export async function press(name, role = 'button') {
  fireEvent.press(control(name, role));
  await settle();
}

export const field = (label) =>
  screen.getByLabelText(new RegExp(`^${escapeRegExp(label)}( \\(|$)`));

export async function type(label, text) {
  fireEvent.changeText(field(label), text);
  await settle();
}

export async function pickDay(day, label = 'Date') {
  await press(new RegExp(`^${label}, `));
  const isDialog = Platform.OS === 'android';
  const picker = isDialog
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
  act(() => picker.onValueChange({}, new Date(`${day}T12:00:00.000Z`)));
  if (!isDialog) act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await settle();
}

export const sees = (text) => screen.queryAllByText(text, { exact: false }).length > 0;

export async function importBackup(content) {
  phone.fileToPick = content;
  await press('Import backup');
}

export async function confirmReplace() {
  await type('Type REPLACE to confirm', 'REPLACE');
  await press('Replace current workspace');
}
