import { enableScreens } from "react-native-screens";

/** Takes hidden tabs out of the layout and out of the keyboard's reach. */
export const detachHiddenTabs = (): void => enableScreens();
