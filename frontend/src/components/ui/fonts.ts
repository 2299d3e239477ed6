import Feather from "@expo/vector-icons/Feather";
import { LibreCaslonText_400Regular } from "@expo-google-fonts/libre-caslon-text/400Regular";
import { SERIF_FONT } from "@/constants/theme";

/** For expo-font to load at launch. */
export const FONTS = { ...Feather.font, [SERIF_FONT]: LibreCaslonText_400Regular };
