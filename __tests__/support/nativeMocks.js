import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock')
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock')
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// With no layout engine FlashList would draw no rows.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

jest.mock('@react-native-vector-icons/material-icons', () => ({
  MaterialIcons: Object.assign(() => null, {
    getImageSource: async () => ({ uri: 'icon' }),
  }),
}));

jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

jest.mock('expo-notifications', () => {
  const subscribe = () => ({ remove: jest.fn() });
  const granted = async () => ({ granted: true, status: 'granted' });
  return {
    AndroidImportance: { HIGH: 4 },
    getPermissionsAsync: jest.fn(granted),
    requestPermissionsAsync: jest.fn(granted),
    setBadgeCountAsync: jest.fn(async () => true),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
    scheduleNotificationAsync: jest.fn(async () => 'id'),
    dismissAllNotificationsAsync: jest.fn(async () => {}),
    dismissNotificationAsync: jest.fn(async () => {}),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: jest.fn(subscribe),
    addNotificationResponseReceivedListener: jest.fn(subscribe),
  };
});

jest.mock('expo-video', () => {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    replaceAsync: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  return { VideoView: 'VideoView', useVideoPlayer: jest.fn(() => player) };
});

// Never connects: no test reaches a real socket.
global.WebSocket = class {
  send() {}
  close() {}
  addEventListener() {}
  removeEventListener() {}
};

// Turns at once, where a phone turns after the reload.
jest.mock('react-native/Libraries/ReactNative/I18nManager', () => {
  const manager = {
    isRTL: false,
    getConstants: () => manager,
    allowRTL() {},
    forceRTL: (isRTL) => Object.assign(manager, { isRTL }),
  };
  return { __esModule: true, default: manager };
});
