import { syncHealth } from "./health";
import { deliverSignOuts } from "./signOuts";
import { refreshEntitlement } from "./subscription";

/** Catches up with the store, the backend and the health store. Never rejects. */
export async function syncServices(): Promise<void> {
  await Promise.all([
    refreshEntitlement().catch(console.warn),
    deliverSignOuts().catch(console.warn),
    syncHealth(),
  ]);
}
