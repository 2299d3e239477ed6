import { whenOpened } from "../../whenOpened";
import { GymScreen } from "./GymScreen";
import { GymsScreen } from "./GymsScreen";
import { WeightsScreen } from "./WeightsScreen";

export const gymRoutes = {
  Gyms: whenOpened(() => GymsScreen),
  Gym: whenOpened(() => GymScreen),
  GymWeights: whenOpened(() => WeightsScreen),
};
