import { whenOpened } from "../../whenOpened";
import { ImportScreen } from "./ImportScreen";

export const importRoutes = { Import: whenOpened(() => ImportScreen) };
