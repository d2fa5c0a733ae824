const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default config, with the debug ids that link a bundle to its source map.
const config = getSentryExpoConfig(__dirname, {
  includeWebFeedback: false,
  includeWebReplay: false,
});

// Inline requires defer a module, such as the camera's, until its first use.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
