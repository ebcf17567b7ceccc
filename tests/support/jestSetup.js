// Jest has no layout engine, so the libraries that measure views are given a phone's dimensions.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 6000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 6000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

View.prototype.measureInWindow = (onMeasure) => onMeasure(16, 100, 358, 52);

// The preset's `fontScale` is 2.
beforeEach(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

configure({ asyncUtilTimeout: 20_000 });

// Sync and real HTTP update screens at times that no test controls, so act() cannot wrap them.
const printError = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(message))
    printError(message, ...details);
};
