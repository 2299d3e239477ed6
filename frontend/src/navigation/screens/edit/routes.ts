import { whenOpened } from "../../whenOpened";
import { EditSessionScreen } from "./EditSessionScreen";

export const editRoutes = { EditSession: whenOpened(() => EditSessionScreen) };
