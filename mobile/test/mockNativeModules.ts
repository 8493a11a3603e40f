jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('./native/expoCrypto'));
for (const pickerName of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${pickerName}`, () =>
    jest.requireActual('./native/datePickerDialog'),
  );
}
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.mock('expo-audio', () => jest.requireActual('./native/expoAudio'));
jest.mock('expo-sharing', () => jest.requireActual('./native/expoSharing'));
jest.mock('react-native-ble-plx', () => jest.requireActual('./native/blePlx'));
jest.mock('../modules/audio-route', () => jest.requireActual('./native/audioRoute'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
