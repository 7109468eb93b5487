const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build of expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// The address is inlined, so cached output for another one must not be used.
config.cacheVersion += process.env.EXPO_PUBLIC_BACKEND_URL ?? '';

module.exports = config;
