import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";

/** expo-notifications asks for push, which a free Apple account cannot sign. The app's alerts are all local. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

export default withoutPush;
