import { sessionSchema, type Credentials } from "@workout/engine/account";
import * as v from "valibot";
import { request } from "./client";

export const postSignIn = (data: Credentials) =>
  request(sessionSchema, { method: "POST", url: "/auth/sign-in", data });

export const postSignUp = (data: Credentials) =>
  request(sessionSchema, { method: "POST", url: "/auth/sign-up", data });

/** Only an empty answer counts: a Wi-Fi sign-in page also answers 200. */
export const postSignOut = (token: string) =>
  request(v.literal(""), { method: "POST", url: "/auth/sign-out", token });
