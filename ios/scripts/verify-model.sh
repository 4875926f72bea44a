#!/bin/sh
# Build phase of the app, before compilation.
set -eu

if [ ! -f "$SRCROOT/../assets/model/yamnet.tflite" ]; then
  echo 'error: assets/model/yamnet.tflite is missing. Run `npm run prepare-model`.' >&2
  exit 1
fi
