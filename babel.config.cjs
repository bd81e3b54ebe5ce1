// Babel settings for Metro and Jest.

module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Bundles only the Paper components that are imported.
    production: { plugins: ["react-native-paper/babel"] },
    // Jest runs CommonJS, where `import()` must become `require()`.
    test: { plugins: ["dynamic-import-node"] },
  },
};
