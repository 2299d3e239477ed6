import { whenOpened } from "../../whenOpened";
import { PaywallScreen } from "./PaywallScreen";
import { SignInScreen } from "./SignInScreen";

/** Looks like a modal, but is pushed: on iOS a sheet cannot open while a real one leaves. */
const RISES = { animation: "slide_from_bottom", gestureEnabled: false } as const;

export const premiumRoutes = {
  Paywall: { screen: whenOpened(() => PaywallScreen), options: RISES },
  SignIn: { screen: whenOpened(() => SignInScreen), options: RISES },
};
