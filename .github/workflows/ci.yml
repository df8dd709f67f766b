name: CI

on:
  push:
    branches: ['**']
  pull_request:
  workflow_call:

permissions:
  contents: read

concurrency:
  group: ci-${{ github.ref }}
  cancel-in-progress: true

jobs:
  checks:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    # .ci/run wants Debian, micromamba and root. Chromium wants the shared memory.
    container:
      image: mambaorg/micromamba:2-debian12-slim
      options: --user root --init --shm-size 2g
    steps:
      - uses: actions/checkout@v6
        with:
          persist-credentials: false
      - run: .ci/run

  android:
    uses: ./.github/workflows/android.yml

  server-image:
    runs-on: ubuntu-24.04
    timeout-minutes: 15
    defaults:
      run:
        working-directory: apps/server
    steps:
      - uses: actions/checkout@v6
        with:
          persist-credentials: false
      - name: Fill in the settings
        run: |
          sed -e "s/^POSTGRES_PASSWORD=/&$(openssl rand -hex 16)/" \
            -e 's/^ALLOWED_SIGN_UPS=/&example.org/' .env.example > .env
      - name: Build the server, and start it on its database
        run: docker compose up --build --wait --wait-timeout 180 server
      - if: failure()
        run: docker compose logs
