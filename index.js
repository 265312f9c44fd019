import './src/platform/native/installGlobalCrypto';
import './global.css';

import {AppRegistry} from 'react-native';

import {App} from './App';
import {name as appName} from './app.json';
import {createNativeAdapters} from './src/platform/native/createNativeAdapters';

const platformAdapters = createNativeAdapters();

function NativeApp() {
  return <App platformAdapters={platformAdapters} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
