import type { ReactNode } from "react";
import { Modal } from "react-native";

export interface OverlayWindowProps {
  label: string;
  /** A later overlay lies over it. */
  isCovered: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

export const OverlayWindow = ({ label, onDismiss, children }: OverlayWindowProps) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    onRequestClose={onDismiss}
  >
    {children}
  </Modal>
);
