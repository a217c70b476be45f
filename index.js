import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './app/App';

// Babel inlines API_URL at build time.
const apiUrl = process.env.API_URL.replace(/\/$/, '');

AppRegistry.registerComponent(appName, () => () => createElement(App, { apiUrl }));
