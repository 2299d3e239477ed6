import type { Films } from "../kit";
import { HAMSTRING_BRIDGES } from "./hamstringBridges";
import { KNEE_EXTENSIONS } from "./kneeExtensions";
import { LEANS } from "./leans";
import { LEG_CURLS } from "./legCurls";

export const LEG_ISOLATION: Films = { ...KNEE_EXTENSIONS, ...LEANS, ...LEG_CURLS, ...HAMSTRING_BRIDGES };
