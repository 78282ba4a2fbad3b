import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// Left alone, netinfo sends requests to see whether the internet can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Never a reason to leave the store unasked: both phones report an unknown connection as offline, and an iPhone sold in
 * China denies an app the network until its first request.
 */
export const isOffline = async (): Promise<boolean> => (await NetInfo.refresh()).isConnected === false;

export const useIsOffline = (): boolean => useNetInfo().isConnected === false;
