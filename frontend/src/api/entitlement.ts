import { accountEntitlementSchema, type StoreProof } from "@workout/engine/account";
import { request } from "./client";

export const getEntitlement = (token: string) =>
  request(accountEntitlementSchema, { method: "GET", url: "/entitlement", token });

export const postProof = (token: string, data: StoreProof) =>
  request(accountEntitlementSchema, { method: "POST", url: "/entitlement", token, data });
