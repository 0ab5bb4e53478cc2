#!/usr/bin/env bash
# Installs the debug build, and forwards the device's loopback port to the development server.
set -euo pipefail

npx react-native run-android "$@"
# The server binds to 127.0.0.1, and the URL of its card page names that address.
adb reverse "tcp:${PORT:-8000}" "tcp:${PORT:-8000}"
