import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createExpoServices } from './src/platform/expo/createExpoServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl === undefined) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

const services = createExpoServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
