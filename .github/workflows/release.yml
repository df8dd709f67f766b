name: Release

on:
  push:
    tags: ['v*']

permissions:
  contents: read

jobs:
  version:
    runs-on: ubuntu-24.04
    timeout-minutes: 5
    steps:
      - uses: actions/checkout@v6
        with:
          persist-credentials: false
      - name: Check the tag against package.json
        run: |
          version="$(jq -r .version package.json)"
          if [[ "$GITHUB_REF_NAME" != "v$version" ]]; then
            echo "::error::The tag is $GITHUB_REF_NAME, but package.json says $version."
            exit 1
          fi

  ci:
    needs: version
    uses: ./.github/workflows/ci.yml

  extension:
    needs: version
    runs-on: ubuntu-24.04
    timeout-minutes: 15
    steps:
      - uses: actions/checkout@v6
        with:
          persist-credentials: false
      - uses: actions/setup-node@v6
        with:
          node-version-file: .node-version
          cache: npm
      - run: npm ci
      - run: npm run build -w @cuepin/extension
        env:
          WXT_SERVER_URL: ${{ vars.SERVER_URL }}
      - uses: actions/upload-artifact@v7
        with:
          name: extension
          path: apps/extension/.output/*.zip
          include-hidden-files: true
          if-no-files-found: error

  # Only this job sees the signing key, and it runs no code from npm or Gradle.
  publish:
    needs: [ci, extension]
    runs-on: ubuntu-24.04
    timeout-minutes: 10
    permissions:
      contents: write
    steps:
      - uses: actions/download-artifact@v8
        with:
          merge-multiple: true
      - name: Sign the APK
        env:
          KEYSTORE: ${{ secrets.ANDROID_KEYSTORE }}
          KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
        run: |
          base64 --decode <<<"${KEYSTORE:?Add the secret ANDROID_KEYSTORE}" >"$RUNNER_TEMP/cuepin.jks"
          apksigner="$(find "$ANDROID_HOME/build-tools" -name apksigner | sort --version-sort | tail -1)"
          "$apksigner" sign --ks "$RUNNER_TEMP/cuepin.jks" --ks-pass env:KEYSTORE_PASSWORD \
            --out "cuepin-${GITHUB_REF_NAME#v}.apk" app-release.apk
      - name: Draft the release
        env:
          GH_TOKEN: ${{ github.token }}
          GH_REPO: ${{ github.repository }}
        run: |
          gh release create "$GITHUB_REF_NAME" cuepin-*.apk cuepin-*.zip --draft --verify-tag \
            --title "Cuepin ${GITHUB_REF_NAME#v}" \
            --notes "See the [changelog]($GITHUB_SERVER_URL/$GH_REPO/blob/$GITHUB_REF_NAME/CHANGELOG.md)."
