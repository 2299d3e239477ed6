import type { ReactNode } from "react";

export interface TabPageProps {
  isShown: boolean;
  children: ReactNode;
}

/** A phone detaches hidden tabs by itself. */
export const TabPage = ({ children }: TabPageProps): ReactNode => children;
