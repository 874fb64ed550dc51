/** Jest loads the app anew for each test file, and most files use few of these. */
const LOADED_ON_FIRST_USE = [
  '@/features/',
  '@rung/writer',
  '@test/fakes/traces',
  'chrono-node',
  'react-native-chart-kit',
];

const lazyImports = name => LOADED_ON_FIRST_USE.some(prefix => name.startsWith(prefix));

// Only Jest reads this file. Metro runs from an entry point's folder, with Expo's own preset.
module.exports = { presets: [['babel-preset-expo', { lazyImports }]] };
