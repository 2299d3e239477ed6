import { GymScreen } from "./GymScreen";
import { GymsScreen } from "./GymsScreen";
import { WeightsScreen } from "./WeightsScreen";

export const gymRoutes = { Gyms: GymsScreen, Gym: GymScreen, GymWeights: WeightsScreen };
