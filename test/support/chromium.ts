import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => COMMANDS.map(command => path.join(folder, command)));
  const found = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!found) {
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  }
  return found;
}

export const launchOptions = {
  executablePath: findChromium(),
  // Nothing but loopback resolves, so no test can reach a real law link.
  args: [
    '--disable-gpu',
    '--disable-quic',
    // Each new window would otherwise start processes for an address bar that no test sees.
    '--disable-features=InitialWebUI,PreloadTopChromeWebUI,SpareRendererForSitePerProcess,WebUIOmniboxAimPopup,WebUIOmniboxPopup',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };
