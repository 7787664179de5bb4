name: iOS build

on:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - run: npm ci
      - run: npm run generate
      - run: pod install
        working-directory: ios
      - name: Build for a device, unsigned
        run: >-
          xcodebuild build -quiet -workspace ios/Kilnbeat.xcworkspace -scheme Kilnbeat
          -configuration Release -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO
