import '@expo/metro-runtime';
import { create } from 'axios';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { VillageApp } from '../VillageApp';
import { createFakePush } from './fakePush';
import { testSignIn } from './testSignIn';

const apiOn = (host) => `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000}`;

// Required, not imported: the phone's libraries crash a browser as soon as they load.
function browserServices() {
  const { standIns } = require('./standIns');
  return { ...standIns, http: create({ baseURL: window.API_URL ?? apiOn(location.hostname) }) };
}

function realServices() {
  const { phoneServices } = require('../phone');
  const [developersMachine] = Constants.expoConfig.hostUri.split(':');
  return phoneServices(apiOn(developersMachine));
}

const services = {
  ...(Platform.OS === 'web' ? browserServices() : realServices()),
  signIn: testSignIn,
  push: createFakePush({ token: `dev-${Platform.OS}` }),
};

registerRootComponent(() => <VillageApp services={services} />);
