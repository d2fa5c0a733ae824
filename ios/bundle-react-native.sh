#!/bin/bash
# Xcode build phase: bundles index.js and uploads its source map to Sentry.

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
set -e

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE="$(cd "$PROJECT_ROOT" && pwd)/index.js"

# Only Expo's CLI adds the stream polyfill that Expo's `fetch` needs.
export CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export BUNDLE_COMMAND="export:embed"

# A debug build loads its code from Metro.
if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
fi

/bin/bash "$PROJECT_ROOT/node_modules/@sentry/react-native/scripts/sentry-xcode.sh" \
  "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
