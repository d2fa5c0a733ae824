const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default config, with the debug ids that link a bundle to its source map.
module.exports = getSentryExpoConfig(__dirname, {
  includeWebFeedback: false,
  includeWebReplay: false,
});
