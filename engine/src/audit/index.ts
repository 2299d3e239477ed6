export { BASE_PROFILES, sweepProfile, type Finding } from "./sweep";
