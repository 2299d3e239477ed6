import type { ReactNode } from "react";

/** Modal screens share the root's view tree here, so a later sibling is already above them. */
export const TopLayer = ({ children }: { announcement: string; children: ReactNode }) => children;
