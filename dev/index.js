import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../app/App';
import { devDependencies } from './devDependencies';

// On Android, `adb reverse tcp:8000 tcp:8000` forwards the default address to the development machine.
const apiUrl = process.env.API_URL ?? 'http://localhost:8000';

AppRegistry.registerComponent(appName, () => () => createElement(App, { apiUrl, ...devDependencies }));
