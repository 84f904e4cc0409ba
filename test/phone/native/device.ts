import { filesModule } from './files';
import { nitroModule } from './nitro';
import { sqliteModule } from './sqlite';

const SCREEN = { width: 360, height: 640 };

const WHEN_NEW = {
  freeBytes: Infinity,
  networkType: 'wifi',
  serve: () => ({ status: 404, body: 'Not found' }),
};

/** What outlives a run of the app: the disk, the settings and the network. */
export function createDevice(platform, engine) {
  const device = {
    platform,
    databases: new Map(),
    files: new Map(),
    settings: new Map(),
    ...WHEN_NEW,
    /** Native jobs that have not answered yet. */
    busy: 0,

    /** A native half answers from its own thread, so in a later task. */
    async later(job = () => {}) {
      device.busy++;
      await new Promise(resolve => setImmediate(resolve));
      device.busy--;
      return job();
    },
    putFile: (name, bytes) => device.databases.set(name, new engine.Database(bytes)).get(name),
    fileOf: name => device.databases.get(name) ?? device.putFile(name),
    // As ConnectivityReceiver.java and RNCConnectionState.m have it.
    networkState: () => ({
      type: device.networkType,
      isConnected: !['none', 'unknown'].includes(device.networkType),
    }),
    connect(networkType) {
      device.networkType = networkType;
      device.emit('netInfo.networkStatusDidChange', device.networkState());
    },
    erase() {
      device.databases.forEach(database => database.close());
      [device.databases, device.files, device.settings].forEach(store => store.clear());
      Object.assign(device, WHEN_NEW);
    },
  };
  return device;
}

/** The native halves of the app's libraries by name, for a run whose global object is `runtime`. */
export function nativeModulesOf(device, runtime) {
  const { later, settings } = device;
  device.emit = (name, event) => runtime.__rctDeviceEventEmitter.emit(name, event);
  const frame = { x: 0, y: 0, ...SCREEN };
  const insets = { top: 24, bottom: 16, left: 0, right: 0 };
  const metrics = { ...SCREEN, scale: 2, fontScale: 1 };
  return {
    DeviceInfo: { getConstants: () => ({ Dimensions: { window: metrics, screen: metrics } }) },
    SQLite: sqliteModule(device),
    RNFSManager: filesModule(device),
    NitroModules: nitroModule(runtime),
    QuickBase64: {},
    RNAsyncStorage: {
      getValues: (_, keys) =>
        later(() => keys.map(key => ({ key, value: settings.get(key) ?? null }))),
      setValues: (_, pairs) =>
        later(() => pairs.forEach(({ key, value }) => settings.set(key, value))),
      removeValues: (_, keys) => later(() => keys.forEach(key => settings.delete(key))),
    },
    RNCNetInfo: {
      configure() {},
      addListener() {},
      removeListeners() {},
      getCurrentState: () => later(device.networkState),
    },
    RNCConfigModule: { getConfig: () => ({ config: { BANK_API_URL: 'https://bank.invalid' } }) },
    RNLocalize: { getLocales: () => [{ languageCode: 'en' }] },
    RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: { frame, insets } }) },
  };
}
