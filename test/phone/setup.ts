// Makes Node look like a phone: native packages are replaced, and what Hermes lacks is taken away.
import { resetPhone } from './standIns';

const mockStandIns = () => jest.requireActual('./standIns');

jest.mock('expo-sqlite', () => mockStandIns().sqlite);
jest.mock('expo-file-system', () => mockStandIns().fileSystem);
jest.mock('expo-sharing', () => mockStandIns().sharing);
jest.mock('expo-document-picker', () => mockStandIns().documentPicker);
jest.mock('expo-notifications', () => mockStandIns().notifications);
jest.mock('expo-localization', () => mockStandIns().localization);
jest.mock('expo-haptics', () => mockStandIns().haptics);
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Nothing is laid out here, so the list is told a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(90),
  };
});

Reflect.deleteProperty(globalThis, 'crypto');
Reflect.deleteProperty(Array.prototype, 'toSorted');
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat'])
  Reflect.deleteProperty(Intl, name);

beforeEach(() => void resetPhone());
