import NetInfo from "@react-native-community/netinfo";

/** Asks the system, since at launch no change of network has been announced yet. */
export const isConnected = async (): Promise<boolean> => (await NetInfo.fetch()).isConnected !== false;
