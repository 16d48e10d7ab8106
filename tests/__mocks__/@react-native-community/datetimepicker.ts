import { Platform } from 'react-native';

// Android's dialogs are native modules, which the library demands at import. iOS's view loads as it is.
module.exports =
  Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker');
