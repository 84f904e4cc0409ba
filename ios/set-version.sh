#!/bin/bash
# An Xcode build phase: writes the version of package.json into the built app's Info.plist.
set -eu

version=$("$NODE_BINARY" --print "require(process.argv[1]).version" "$SRCROOT/../package.json")

for key in CFBundleShortVersionString CFBundleVersion; do
  plutil -replace "$key" -string "$version" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
done
