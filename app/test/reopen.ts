import { happen, openApp } from './openApp';

/** Ends the app's process and lets this much time go by. */
export async function closeFor(app, ms) {
  await happen(() => app.phone.runtime.save());
  app.unmount();
  app.phone.kill();
  jest.setSystemTime(Date.now() + ms);
}

export async function reopenAfter(app, ms) {
  await closeFor(app, ms);
  return openApp(app.phone);
}
