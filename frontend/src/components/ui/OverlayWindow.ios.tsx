import { createContext, useContext } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import type { OverlayWindowProps } from "./OverlayWindow";

const IsInModal = createContext(false);

/** Closing a modal together with one inside it leaves the outer frozen on iOS, so only the outer is a real one. */
export function OverlayWindow({ label, onDismiss, children }: OverlayWindowProps) {
  return useContext(IsInModal) ? (
    <FullWindowOverlay>
      <View aria-label={label} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  ) : (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      <IsInModal value>{children}</IsInModal>
    </Modal>
  );
}
