// The C++ objects behind react-native-quick-crypto, on Node's own crypto.
import { createHash, randomFillSync } from 'node:crypto';
import { version } from 'react-native-nitro-modules/package.json';

/** `runtime` is the app's global object, whose ArrayBuffer the library tests for. */
export function nitroModule(runtime) {
  const toArrayBuffer = bytes => new runtime.Uint8Array(bytes).buffer;
  const objects = {
    Random: () => ({
      randomFillSync: (buffer, offset, size) => randomFillSync(Buffer.from(buffer), offset, size),
    }),
    Utils: () => ({
      stringToBuffer: (text, encoding) => toArrayBuffer(Buffer.from(text, encoding)),
      bufferToString: (buffer, ...options) => Buffer.from(buffer).toString(...options),
    }),
    Hash() {
      let hash;
      return {
        createHash: algorithm => (hash = createHash(algorithm)),
        update: buffer => hash.update(Buffer.from(buffer)),
        digest: () => toArrayBuffer(hash.digest()),
      };
    },
  };
  return {
    install() {
      runtime.NitroModulesProxy = { version, createHybridObject: name => objects[name]?.() ?? {} };
    },
  };
}
