import type { Ref } from "react";

/** What the web view and its browser twin have in common. */
export interface FrameHandle {
  postMessage(text: string): void;
}

export interface FrameProps {
  ref: Ref<FrameHandle>;
  url: string;
  title: string;
  /** The page has something to scroll, so drags are not left to the screen around it. */
  takesDrags: boolean;
  onMessage: (data: unknown) => void;
  onError: () => void;
}
