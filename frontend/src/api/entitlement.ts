import { entitlementSchema, type StoreProof } from "@workout/engine/account";
import { request } from "./client";

export const getEntitlement = (token: string) =>
  request(entitlementSchema, { method: "GET", url: "/entitlement", token });

export const postProof = (token: string, data: StoreProof) =>
  request(entitlementSchema, { method: "POST", url: "/entitlement", token, data });
