import { Linking } from "react-native";
import { showToast } from "./toast";

/** A phone may have no browser, or have it blocked. */
export const openLink = (url: string): Promise<void> =>
  Linking.openURL(url).catch(() => showToast(`Nothing on this phone can open ${url}`));
