import { addEventListener, configure } from '@react-native-community/netinfo';
import { afterFrame } from '../../utils/afterFrame';
import type { Services } from '../services';

/** It starts once the first screen is drawn, which has no need of the connection. */
export const watchConnection: Services['watchConnection'] = listener => {
  let stop = afterFrame(() => {
    // Left to itself, NetInfo polls a Google host to see whether the internet answers.
    configure({ reachabilityShouldRun: () => false });
    stop = addEventListener(({ type, isConnected }) =>
      // The native halves call a network of unknown type disconnected, whatever the types say.
      listener(type === 'unknown' ? null : isConnected),
    );
  });
  return () => stop();
};
