// Babel's CommonJS transform assigns exports, where Expo's default defines a getter for each one.
// That saves about 4,000 functions of bytecode. Expo's `reactCompiler` experiment would force the
// default back on, so babel.config.js runs the React Compiler instead.
exports.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});
