const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// inlineRequires evaluates a module at its first use, which keeps the chart, backup, CSV and PDF
// modules out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
