const look = (direction) => ({
  theme: 'system',
  colors: { background: '#FFFFFF' },
  direction,
});

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

/** A launch left to right. As on a phone, `isRTL` holds until the next one. */
function launch() {
  jest.resetModules();
  const { I18nManager } = require('react-native');
  const { applyAppearance } = require('@/lib/device/appearance');
  return {
    forceRTL: jest.spyOn(I18nManager, 'forceRTL').mockImplementation(() => {}),
    reload: require('expo').reloadAppAsync,
    turn: async (direction) => applyAppearance(look(direction)),
  };
}

test('switching to Arabic turns the native views and reloads once', async () => {
  const { forceRTL, reload, turn } = launch();
  await turn('ltr');
  expect(reload).not.toHaveBeenCalled();
  await turn('rtl');
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(reload).toHaveBeenCalledTimes(1);
});

test('a host that ignores the direction is not reloaded in a loop', async () => {
  const { reload, turn } = launch();
  await turn('rtl');
  expect(reload).not.toHaveBeenCalled();
});
