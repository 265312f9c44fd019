#!/bin/sh
# Xcode build phase. The file is optional, and a project reference to a missing file fails the build.
set -eu

source_path="$SRCROOT/GoogleService-Info.plist"
destination_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$source_path" ]; then
  cp "$source_path" "$destination_path"
else
  rm -f "$destination_path"
fi
