// Each worklet carries its own source as text, for a thread that browsers lack.
const WEB = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web')
    ? WEB
    : { presets: ['babel-preset-expo'] };
