import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";

export const useNetwork = create(() => ({ isOnline: true }));

export function watchNetwork(): () => void {
  // NetInfo's own reachability probe would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    useNetwork.setState({ isOnline: isConnected !== false }),
  );
}
