name: Android

on:
  workflow_call:

permissions:
  contents: read

jobs:
  apk:
    # This runner comes with JDK 17 and the Android SDK.
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    env:
      EXPO_PUBLIC_SERVER_URL: ${{ vars.SERVER_URL }}
      EXPO_PUBLIC_SUPPORT_URL: ${{ vars.SUPPORT_URL }}
      EXPO_PUBLIC_DOCS_URL: ${{ github.server_url }}/${{ github.repository }}/blob/${{ github.sha }}/docs
    steps:
      - uses: actions/checkout@v6
        with:
          persist-credentials: false
      - uses: actions/setup-node@v6
        with:
          node-version-file: .node-version
          cache: npm
      - run: npm ci
      - name: Generate the Android project
        working-directory: apps/mobile
        run: npx expo prebuild --platform android --no-install
      - name: Build for the processors that phones have
        working-directory: apps/mobile/android
        run: ./gradlew assembleRelease --no-daemon -PreactNativeArchitectures=arm64-v8a,armeabi-v7a
      - uses: actions/upload-artifact@v7
        with:
          name: apk-with-debug-key
          path: apps/mobile/android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error
          retention-days: 14
