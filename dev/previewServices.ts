import { Linking } from 'react-native';
import { version as appVersion } from '../package.json';
import type { SqlDriver } from '../src/db/database';
import type { BankApi } from '../src/platform/bankApi';
import { createHttpBankApi } from '../src/platform/httpBankApi';
import type { Services } from '../src/platform/services';
import { chooseBank } from './banks/chooseBank';
import { openBrowserDatabase } from './standIns/browserDatabase';
import { createBrowserStorage } from './standIns/browserStorage';
import { createFakeBankApi } from './standIns/fakeBankApi';
import { fetchDownload } from './standIns/fetchDownload';

/** The stand-ins for a phone, as the page's address chooses them. */
export async function createPreviewServices(address: URLSearchParams): Promise<Services> {
  const bankName = address.get('bank') ?? 'real';
  const storageName = `desyatka/${bankName}`;
  // A phone has SQLite loaded before the app starts, so the preview waits for its own here.
  const databases = new Map([['', openBrowserDatabase(storageName)]]);
  const [bundledBank] = await Promise.all([
    chooseBank(bankName),
    Promise.allSettled(databases.values()),
  ]);

  function openDatabase(name = ''): Promise<SqlDriver> {
    const open = (): Promise<SqlDriver> => openBrowserDatabase(storageName + name);
    const database = databases.get(name)?.catch(open) ?? open();
    databases.set(name, database);
    return database;
  }

  const isOnline = (): boolean => navigator.onLine && address.get('offline') !== '1';
  const apiUrl = address.get('api');
  const api: BankApi = apiUrl
    ? createHttpBankApi(apiUrl, fetchDownload)
    : createFakeBankApi(address.get('update'), bundledBank.read);

  return {
    openDatabase,
    keyValues: createBrowserStorage(storageName),
    bundledBank,
    bankApi: {
      ...api,
      getLatest: signal =>
        isOnline() ? api.getLatest(signal) : Promise.reject(new Error('Offline')),
    },
    crashReporter: { report() {} },
    watchConnection(listener) {
      const watch = new AbortController();
      ['online', 'offline'].forEach(event =>
        window.addEventListener(event, () => listener(isOnline()), watch),
      );
      listener(isOnline());
      return () => watch.abort();
    },
    openLink: url => Linking.openURL(url),
    deviceLanguage: () => address.get('lang') ?? navigator.language.slice(0, 2),
    fontScale: () => Number(address.get('font') ?? 1),
    appVersion,
    clock: { now: () => Date.now(), uptime: () => performance.now() },
    random: () => Math.random(),
    newId: () => crypto.randomUUID(),
  };
}
