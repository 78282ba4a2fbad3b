import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// Left alone, netinfo sends requests to see whether the internet can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown connection is not offline: the store gets its chance to answer. */
export const isOffline = async (): Promise<boolean> => (await NetInfo.refresh()).isConnected === false;

export const useIsOffline = (): boolean => useNetInfo().isConnected === false;
