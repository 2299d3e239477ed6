import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "@/constants/theme";
import { useFontScale } from "./fontScale";

/** The window's width, in units of enlarged text, under which long words no longer fit beside other things. */
const ROOMY_WIDTH = 280;

/** How far text is enlarged, within the app's limit. */
export const useTextScale = (): number => Math.min(useFontScale(), MAX_FONT_SCALE);

/** Large text on a narrow phone: what stood side by side stacks, and decoration gives way to words. */
export const useIsCramped = (): boolean => useWindowDimensions().width / useTextScale() < ROOMY_WIDTH;
