import type { TabPageProps } from "./TabPage";

const FILL = { display: "flex", flexDirection: "column", flex: 1, minHeight: 0 } as const;

/** Takes a hidden tab out of sight and out of the keyboard's reach. Unlike `display: none`, it keeps its layout. */
export const TabPage = ({ isShown, children }: TabPageProps) => (
  <div style={{ ...FILL, contentVisibility: isShown ? "visible" : "hidden" }}>{children}</div>
);
