import { healthStore } from "../../modules/health-store";
import { healthService } from "./healthService";

export const health = healthService(healthStore);
