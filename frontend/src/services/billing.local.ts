import { testStore } from "@/local/testStore";
import { billingService } from "./billingService";

export const billing = billingService(testStore);
