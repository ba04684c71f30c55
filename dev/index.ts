import '@expo/metro-runtime';

import { registerApp } from '../src/registerApp';
import { DevApp } from './DevApp';

registerApp(DevApp);
