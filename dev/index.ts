import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createBrowserServices } from './browserServices';
import { DevApp } from './DevApp';
import { createPhoneServices } from './phoneServices';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8080';
const services =
  Platform.OS === 'web' ? createBrowserServices(apiPort) : createPhoneServices(apiPort);

registerRootComponent(() => createElement(DevApp, { services }));
