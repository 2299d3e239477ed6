import * as v from "valibot";
import { request } from "./client";

export const deleteAccount = (token: string) =>
  request(v.literal(""), { method: "DELETE", url: "/account", token });
