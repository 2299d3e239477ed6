import { recordedHealth } from "@/local/recordedHealth";
import { healthService } from "./healthService";

export const health = healthService(recordedHealth);
