#!/bin/bash
set -e

cd "$PROJECT_DIR"
source ./.xcode.env
if [[ -f .xcode.env.local ]]; then
  source ./.xcode.env.local
fi

if [[ "$CONFIGURATION" = Debug ]]; then
  export SKIP_BUNDLING=1
fi

PROJECT_ROOT="$(cd .. && pwd -P)"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export PROJECT_ROOT CLI_PATH
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed

react_native="$(dirname "$("$NODE_BINARY" --print "require.resolve('react-native/package.json')")")"
"$react_native/scripts/react-native-xcode.sh"
