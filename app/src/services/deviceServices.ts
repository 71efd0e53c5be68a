import { createLocalPushGateway } from '@cwm/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { battery } from './battery';
import { createLocalBilling } from './billing';
import { camera } from './camera';
import { claimStorage } from './claimStorage';
import { config } from './config';
import { crypto } from './crypto';
import { legalPages } from './legalPages';
import { location } from './location';
import { locationTask } from './locationTask';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { createStreets } from './streets';
import { system } from './system';
import type { Services } from './types';
import { versions } from './versions';

export const deviceServices: Services = {
  battery,
  billing: createLocalBilling(AsyncStorage, () => Date.now()),
  camera,
  claimStorage,
  config,
  crypto,
  legalPages,
  location,
  locationTask,
  network: createNetwork(() => new WebSocket(config.serverUrl)),
  notifications,
  push: createLocalPushGateway(),
  secureStorage,
  shareSheet,
  storage: AsyncStorage,
  streets: createStreets(config.tileUrl),
  system,
  versions,
};
