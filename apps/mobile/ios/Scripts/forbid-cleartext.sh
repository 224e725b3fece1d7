#!/bin/bash
set -e

# Only a debug build may reach Metro and a local server without TLS.
if [[ "$CONFIGURATION" != Debug ]]; then
  /usr/bin/plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
