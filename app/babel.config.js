module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves out the components of Paper that the app does not use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
