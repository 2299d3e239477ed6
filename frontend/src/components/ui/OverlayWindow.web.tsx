import { Modal, VirtualizedList } from "react-native";
import type { OverlayWindowProps } from "./OverlayWindow";

/** A browser's screen reader would otherwise still read the covered one. */
export function OverlayWindow({ label, isCovered, onDismiss, children }: OverlayWindowProps) {
  // A list inside another leaves the scrolling to it. A phone's Modal hides the outer one, and a browser's does not.
  const OuterList = VirtualizedList.contextType!;
  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onDismiss}>
      <OuterList value={null}>{children}</OuterList>
    </Modal>
  );
}
