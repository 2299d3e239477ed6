import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { themes } from "@/constants/theme";

const useMotion = create(() => ({ isReduced: false }));
const follow = (isReduced: boolean) => useMotion.setState({ isReduced });
AccessibilityInfo.isReduceMotionEnabled().then(follow, console.warn);
AccessibilityInfo.addEventListener("reduceMotionChanged", follow);

/** How long a slide or a fade takes: no time for someone who has asked the system for less motion. */
export const useFadeMs = (): number =>
  useMotion(({ isReduced }) => (isReduced ? 0 : themes.light.motion.fadeMs));
