require('react-native-reanimated').setUpTests();
require('fast-check').configureGlobal({seed: 20270108});
require('@testing-library/react-native').configure({asyncUtilTimeout: 10_000});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
