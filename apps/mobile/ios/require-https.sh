#!/bin/sh
# Build phase of both targets: a release permits no cleartext traffic.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

if ! grep -Eq "^API_URL=[\"']?https://" "$SRCROOT/../${ENVFILE:-.env}"; then
  echo "error: API_URL must use https in a release build."
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
