import { EditSessionScreen } from "./EditSessionScreen";

export const editRoutes = { EditSession: EditSessionScreen };
