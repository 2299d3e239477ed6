import { RISES } from "@/navigation/transitions";
import { PaywallScreen } from "./PaywallScreen";
import { SignInScreen } from "./SignInScreen";

export const premiumRoutes = {
  Paywall: { screen: PaywallScreen, options: RISES },
  SignIn: { screen: SignInScreen, options: RISES },
};
