import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

let consoleMessages = [];

function recordConsoleMessage(...messageArguments) {
    consoleMessages.push(format(...messageArguments));
}

beforeEach(() => {
    consoleMessages = [];
    jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
    jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
});

// A console warning or error fails the test that printed it.
afterEach(() => {
    expect(consoleMessages).toEqual([]);
});
