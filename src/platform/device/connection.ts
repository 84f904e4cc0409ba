import NetInfo from '@react-native-community/netinfo';
import type { Services } from '../services';

// Left to itself, NetInfo polls a Google host to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection: Services['watchConnection'] = listener =>
  NetInfo.addEventListener(state => listener(state.isConnected));
