import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import type * as Screens from './App';
import { deviceServices } from './src/services/deviceServices';
import { defineLocationTask } from './src/services/locationTask';
import { runBackgroundCheck } from './src/store/backgroundCheck';
import { runtimeLoader } from './src/store/startRuntime';

const loadRuntime = runtimeLoader(deviceServices);

/** The screens load when there is a window for them. A start for a background fix never gets here. */
function Root(): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would cost a blank frame.
  const { App } = require('./App') as typeof Screens;
  return createElement(App, { loadRuntime, services: deviceServices });
}

defineLocationTask((fixes) => runBackgroundCheck(loadRuntime, fixes));
registerRootComponent(Root);
