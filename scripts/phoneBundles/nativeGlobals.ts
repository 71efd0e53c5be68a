// The least of a phone's native side that lets a release bundle load in Node. Native calls cost nothing here.

export type Fields = Record<string | symbol, unknown>;

/** Can be called, constructed, awaited and read to any depth. */
export function anything(known: Fields = {}): unknown {
  const fields: Fields = {
    [Symbol.toPrimitive]: () => '',
    [Symbol.iterator]: () => [].values(),
    then: (resolve?: () => unknown) => Promise.resolve().then(resolve),
    ...known,
  };
  return new Proxy(function () {}, {
    get(target, key) {
      if (key === 'prototype') return target.prototype;
      return Object.hasOwn(fields, key) ? fields[key] : (fields[key] = anything());
    },
    set: (_, key, value) => Reflect.set(fields, key, value),
    apply: () => anything(),
    construct: (target, args, extended) => Reflect.construct(target, args, extended) as object,
  });
}

// A release build has none of these, and the libraries ask.
const ABSENT = {
  ExpoGo: null,
  ExpoUpdates: null,
  EXDevLauncher: null,
  PlatformLocalStorage: null,
  RNC_AsyncSQLiteDBStorage: null,
};

class FileSystemEntry {
  readonly uri = 'file:///cache/';
  readonly validatePath = anything();
}

export const withConstants = (values: Fields): unknown => anything({ getConstants: () => values });

/** `standIns` replace native modules by name, React Native's and Expo's alike. */
export function nativeGlobals(standIns: Fields = {}): Fields {
  const screen = { width: 400, height: 800, scale: 2, fontScale: 1 };
  const extra = { serverUrl: 'wss://127.0.0.1:1/v1', tileUrl: 'https://127.0.0.1:1/{z}/{x}/{y}.png' };
  const modules = anything({
    DeviceInfo: withConstants({ Dimensions: { window: screen, screen } }),
    PlatformConstants: withConstants({ Version: 36, reactNativeVersion: { major: 0, minor: 88, patch: 1 } }),
    SourceCode: withConstants({ scriptURL: 'assets://index.android.bundle' }),
    ...ABSENT,
    NativeReactNativeFeatureFlagsCxx: {},
    ...standIns,
  }) as Fields;
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule: anything(),
    RN$handleException: (error: unknown) => {
      throw error;
    },
    nativeModuleProxy: modules,
    nativeFabricUIManager: anything(),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    nativeLoggingHook: console.log,
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: anything(),
    __reanimatedModuleProxy: anything(),
    expo: anything({
      modules: anything({
        ...ABSENT,
        FileSystem: anything({ FileSystemDirectory: FileSystemEntry, FileSystemFile: FileSystemEntry }),
        ExponentConstants: { manifest: JSON.stringify({ extra }) },
        ...standIns,
      }),
    }),
    atob,
    TextEncoder,
    setTimeout: anything(),
    clearTimeout: anything(),
    requestAnimationFrame: anything(),
  };
}
