import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/** iOS presents modal screens above the root view, and has no live regions. */
export function TopLayer({ announcement, children }: { announcement: string; children: ReactNode }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}
