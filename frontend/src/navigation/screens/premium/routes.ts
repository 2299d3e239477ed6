import { PaywallScreen } from "./PaywallScreen";
import { SignInScreen } from "./SignInScreen";

// Modal, so that they can open above the workout, which is one.
const options = { presentation: "fullScreenModal" } as const;

export const premiumRoutes = {
  Paywall: { screen: PaywallScreen, options },
  SignIn: { screen: SignInScreen, options },
};
