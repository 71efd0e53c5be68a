import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { deviceServices } from './src/services/deviceServices';
import { defineLocationTask } from './src/services/locationTask';
import { runBackgroundCheck } from './src/store/backgroundCheck';
import { runtimeLoader } from './src/store/startRuntime';

const loadRuntime = runtimeLoader(deviceServices);

defineLocationTask((fixes) => runBackgroundCheck(loadRuntime, fixes));
registerRootComponent(() => createElement(App, { loadRuntime, services: deviceServices }));
