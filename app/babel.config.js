module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    // The preset would add this plugin, but without its option: a browser has no
    // use for the text of each worklet.
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: web }]],
    // Leaves out the components of Paper that the app does not use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
