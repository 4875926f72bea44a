#!/bin/sh
# Build phase of both targets: writes the version of package.json into the built Info.plist.
# The phase must list that file as an input, or an incremental build regenerates it afterwards,
# and must follow "Embed Foundation Extensions", or that input forms a dependency cycle.
set -eu

version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")
# The formula of `appVersionCode` in android/app/build.gradle.
build_number=$(echo "$version" | awk -F. '{ print $1 * 10000 + $2 * 100 + $3 }')

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace CFBundleShortVersionString -string "$version" "$plist_path"
plutil -replace CFBundleVersion -string "$build_number" "$plist_path"
