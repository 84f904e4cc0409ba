// Gives each test a new phone, and fails it on any warning.
import { format } from 'node:util';
import { NativeModules, Platform } from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import initSqlJs from 'sql.js';
import oldSqlJs from 'sql.js-3.11';
import { createDevice, nativeModulesOf } from './native/device';

const engine = {};
export const device = createDevice(Platform.OS, engine);
let warnings;

Object.assign(NativeModules, nativeModulesOf(device, global));
// React Native sets it at start-up. Without it, React Navigation's callbacks go stale.
global.navigator = { product: 'ReactNative' };

/** The library remembers its connections, which the death of the process would make it forget. */
export async function closeDatabases() {
  for (const name of device.databases.keys()) {
    await new Promise(done => SQLite.openDatabase({ name }, each => each.close(done, done), done));
  }
}

beforeAll(async () => {
  engine.Database = (Platform.OS === 'android' ? oldSqlJs : await initSqlJs()).Database;
});

beforeEach(() => {
  // React schedules its own work, as on a phone.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  warnings = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
  }
});

afterEach(async () => {
  await closeDatabases();
  device.erase();
  expect(warnings).toEqual([]);
});
