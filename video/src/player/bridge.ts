/** Talks to the app, whether the page is in a phone's web view or in an iframe. */
import {
  readMessageToPage,
  writeFilmMessage,
  type MessageToApp,
  type MessageToPage,
} from "@workout/engine/film";

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export const isEmbedded = (): boolean => !!window.ReactNativeWebView || window.parent !== window;

export function tellApp(message: MessageToApp): void {
  const text = writeFilmMessage(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  // Any site may embed a film, and is told only what happens in its own frame.
  else if (isEmbedded()) window.parent.postMessage(text, "*");
}

export function listenToApp(handle: (message: MessageToPage) => void): void {
  const onMessage = ({ source, data }: MessageEvent) => {
    // A web view's messages have no source.
    const message = source === null || source === window.parent ? readMessageToPage(data) : null;
    if (message) handle(message);
  };
  // Capturing also hears Android's web view, whose messages go to the document and do not bubble.
  window.addEventListener("message", onMessage, true);
}
