const {existsSync} = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfiguration = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

module.exports = {
  dependencies: {
    // Crashlytics' symbol upload phase fails the build without the plist.
    '@react-native-firebase/crashlytics': hasIosFirebaseConfiguration
      ? {}
      : {platforms: {ios: {scriptPhases: []}}},
  },
};
