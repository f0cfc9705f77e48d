import '@shopify/flash-list/jestSetup';

// FlashList's own setup replaces the component with an export that version 2.0.2 does not have.
jest.dontMock('@shopify/flash-list');

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Jest's CommonJS transform hides the gesture callbacks of Swipeable from the worklets plugin.
const logError = console.error;
console.error = (...values) => {
  if (!String(values[0]).includes('Some of the callbacks in the gesture are worklets'))
    logError(...values);
};
