import { PermissionsAndroid, Platform } from 'react-native';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { isConnected } from '../sync/connectivity';
import { NoReply, request } from './request';

const PERMISSION = 'android.permission.ACCESS_LOCAL_NETWORK';
const ANDROID_17 = 37;

const HOME_HOSTS = [
  /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168|169\.254)\.\d+\.\d+$/,
  /^\[f(e80|[cd]\w\w):/,
  /\.(local|lan|internal|home\.arpa)$/,
];

const isAtHome = (server: string): boolean =>
  HOME_HOSTS.some(pattern => pattern.test(server.replace(/^\w+:\/\/|:\d+$/g, '')));

const isBarred = async (): Promise<boolean> =>
  Platform.OS === 'android' &&
  Platform.Version >= ANDROID_17 &&
  !(await PermissionsAndroid.check(PERMISSION)) &&
  (await isConnected());

const answers = (server: string): Promise<boolean> =>
  request(server, { method: 'GET', path: '/health' }).then(
    () => true,
    error => !(error instanceof NoReply),
  );

/**
 * Android 17 bars an app from the home network until the learner allows it, and iOS asks by itself.
 * Any name can lead home, so a server that does not answer is reason to ask too.
 */
export const openWayTo: (server: string) => Promise<void> = async server => {
  if (!(await isBarred()) || (!isAtHome(server) && (await answers(server)))) return;
  if ((await PermissionsAndroid.request(PERMISSION)) === 'granted') return;
  throw new UserError(strings.account.localNetworkBarred);
};
