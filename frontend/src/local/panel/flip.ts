import { attempt } from "@/stores/attempt";
import { setSwitches, type Switches } from "../switches";

export const flip = (change: Partial<Switches>): void => void attempt(() => setSwitches(change));
