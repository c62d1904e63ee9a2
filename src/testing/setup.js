// Stand-ins for the native modules, which exist only on a phone.
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Ionicons', () =>
    Object.assign(() => null, { loadFont: async () => {} }),
);
jest.mock('expo-crypto', () => ({
    getRandomBytes: (count) => require('node:crypto').randomBytes(count),
}));
jest.mock('expo-clipboard', () => ({
    getStringAsync: jest.fn(async () => ''),
    setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-localization', () => ({
    getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'GB' }]),
}));
jest.mock('expo-linking', () => ({
    createURL: (path) => `clashcompanion://${path}`,
    openURL: jest.fn(async () => true),
    canOpenURL: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
}));
jest.mock('../../node_modules/expo-calendar/src/legacy/ExpoCalendar', () => ({
    __esModule: true,
    default: require('./phoneCalendar').nativeCalendar,
}));
beforeEach(() => void require('./phoneCalendar').resetPhoneCalendar());

// The preset's window is a tablet's, with text at double size.
require('react-native').Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
});

// Before the library's own clean-up, which first lets due timers fire outside act().
afterEach(() => require('@testing-library/react-native').cleanup());

// The first render of a file compiles much of React Native.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
