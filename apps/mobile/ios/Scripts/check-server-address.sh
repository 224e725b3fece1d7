#!/bin/bash
set -e

if [[ "$CONFIGURATION" != Debug && ! "$SITECAIRN_SERVER_URL" =~ ^https://[^/[:space:]][^[:space:]]*$ ]]; then
  echo "error: A release build needs SITECAIRN_SERVER_URL, the server's https address." >&2
  exit 1
fi
