const path = require('node:path');

// The React Compiler adds about a third to a component's bytecode, so it runs on the code that
// re-renders often: shared controls, hooks, lists, the timer, reviews and charts.
const COMPILED_DIRECTORIES = [
  'components/cards',
  'components/history',
  'components/review',
  'components/stats',
  'components/timer',
  'components/ui',
  'hooks',
].map((directory) => path.join(__dirname, directory, path.sep));

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['babel-plugin-react-compiler', { sources: COMPILED_DIRECTORIES }]],
};
