import { act, fireEvent, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Keyboard, Modal, Platform, ScrollView, TextInput } from 'react-native';

import { control, dump, field, launch, press, screen, settle, type } from '../phone/app';
import { IDS, sample } from '../sample';

const onIos = Platform.OS === 'ios' ? test : () => {};
const focused = () =>
  jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1).props['aria-label'];

afterEach(() => jest.clearAllMocks());

test('Next leads to the next field, and Done on the last closes the keyboard without saving', async () => {
  await launch(`/edit/reading?caveId=${IDS.cave}`, { data: sample() });
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  expect(field('Temperature')).toHaveProp('enterKeyHint', 'next');
  expect(field('Humidity')).toHaveProp('enterKeyHint', 'done');

  await type('Temperature', '12');
  fireEvent(field('Temperature'), 'submitEditing');
  expect(focused()).toBe('Humidity (%)');
  fireEvent(field('Humidity'), 'submitEditing');
  await settle();
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(await dump()).toEqual(sample());
});

test('a number field outside any form has Done too', async () => {
  await launch(`/more/trials?makes=${IDS.tommes}`, { data: sample() });
  expect(field('Near day')).toHaveProp('enterKeyHint', 'done');
});

test('a field that takes the focus below the keyboard is scrolled into sight', async () => {
  await launch('/edit/make');
  const scroll = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  scroll.instance.getNativeScrollRef.mockReturnValue({});
  act(() => scroll.props.onLayout({ nativeEvent: { layout: { height: 300 } } }));
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce({ measureLayout: (_, report) => report(0, 700, 100, 48) });
  act(() => scroll.props.onFocus());
  expect(scroll.instance.scrollTo).toHaveBeenLastCalledWith({ y: 480, animated: false });
});

test('Next goes through a milk row that has just been added', async () => {
  await launch('/edit/make');
  await press('Add more milk');
  fireEvent(screen.getAllByLabelText(/^Protein/)[0], 'submitEditing');
  expect(focused()).toBe('Litres used (L)');
});

onIos('a number pad, and notes, have a bar with a way on and a way out', async () => {
  await launch('/edit/make');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const barOf = (label) =>
    within(screen.UNSAFE_getByProps({ nativeID: field(label).props.inputAccessoryViewID }));
  fireEvent.press(barOf('pH at milling').getByText('Next'));
  expect(focused()).toBe('Notes');
  for (const label of ['Rennet', 'Notes']) fireEvent.press(barOf(label).getByText('Done'));
  expect(dismiss).toHaveBeenCalledTimes(2);
});

onIos('the calendar opens across the window, not inside its field’s cell', async () => {
  await launch('/edit/task', { data: sample() });
  await press(/^Due date/);
  const panel = within(screen.UNSAFE_getByType(Modal));
  expect(panel.UNSAFE_getByType('DateTimePicker').props.display).toBe('inline');
  fireEvent.press(panel.getByText('Done'));
  expect(screen.UNSAFE_queryByType('DateTimePicker')).toBeNull();
});

test('opening a search result closes the keyboard', async () => {
  await launch('/makes', { data: sample() });
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await type('Search', 'gou');
  fireEvent.press(control(/Gouda/));
  await settle();
  expect(dismiss).toHaveBeenCalled();
});

test('a refused save is spoken with its reason, and again each time', async () => {
  await launch('/edit/cave');
  await press('Save');
  await press('Save');
  expect(
    jest
      .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
      .mock.calls.map(([said]) => said)
  ).toEqual([
    'Not saved yet. Check the marked fields.',
    'Name: A value is needed.',
    'Not saved yet. Check the marked fields.',
  ]);
});
