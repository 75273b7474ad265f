import { addEventListener, configure, fetch } from '@react-native-community/netinfo';

// Left alone, the library probes a third party's host.
configure({ reachabilityShouldRun: () => false });

export const isConnected = async (): Promise<boolean> => (await fetch()).isConnected !== false;

/** Soon says whether there is a connection, and then at each change of network. */
export const watchConnection: (listener: (isConnected: boolean) => void) => () => void = listener =>
  addEventListener(state => listener(state.isConnected !== false));

/** Likewise, whether its data may cost money. */
export const watchMetering: (listener: (isMetered: boolean) => void) => () => void = listener =>
  addEventListener(({ details }) => listener(details?.isConnectionExpensive === true));
