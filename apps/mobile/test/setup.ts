import '@shopify/flash-list/jestSetup';

// FlashList's own setup replaces the component with an export that version 2.0.2 does not have.
jest.dontMock('@shopify/flash-list');

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
