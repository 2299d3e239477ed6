// Takes the place of "expo-crypto".
export * from "node:crypto";
export { hash as digestStringAsync } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "sha256" };
