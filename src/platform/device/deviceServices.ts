import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, PixelRatio } from 'react-native';
import { Config } from 'react-native-config';
import { getLocales } from 'react-native-localize';
import { randomUUID } from 'react-native-quick-crypto';
import { version as appVersion } from '../../../package.json';
import { createHttpBankApi } from '../httpBankApi';
import type { Services } from '../services';
import { bundledBank } from './bundledBank';
import { clock } from './clock';
import { watchConnection } from './connection';
import { startCrashReporter } from './crashReporter';
import { openDatabase } from './database';
import { download } from './download';

export function startDeviceServices(): Services {
  // First, so that it sees a failure in any of the others.
  const crashReporter = startCrashReporter(Config.SENTRY_DSN);

  return {
    openDatabase,
    keyValues: createAsyncStorage('settings'),
    bundledBank,
    // Wrapped, like newId, so that its libraries load on first use and not at launch.
    bankApi: createHttpBankApi(Config.BANK_API_URL ?? '', (url, options) => download(url, options)),
    crashReporter,
    watchConnection,
    openLink: url => Linking.openURL(url),
    deviceLanguage: () => getLocales()[0]?.languageCode ?? '',
    fontScale: () => PixelRatio.getFontScale(),
    appVersion,
    clock,
    random: Math.random,
    newId: () => randomUUID(),
  };
}
