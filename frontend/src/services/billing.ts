import { storeBilling } from "../../modules/store-billing";
import { billingService } from "./billingService";

export const billing = billingService(storeBilling);
