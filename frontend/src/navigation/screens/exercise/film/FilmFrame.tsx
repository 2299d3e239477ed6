import { useImperativeHandle, useRef } from "react";
import { WebView } from "react-native-webview";
import { useTheme } from "@/hooks/useTheme";
import type { FrameProps } from "./frame";

// The library hands an address outside its whitelist to the system's browser. We refuse it instead.
const EVERY_ORIGIN = ["*"];

export function FilmFrame({ ref, url, title, onMessage, onError }: FrameProps) {
  const { colors } = useTheme();
  const view = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (text) => view.current?.postMessage(text) }), []);
  return (
    <WebView
      ref={view}
      source={{ uri: url }}
      accessibilityLabel={title}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => request.url === url}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      scrollEnabled={false}
      allowsLinkPreview={false}
      setBuiltInZoomControls={false}
      style={{ backgroundColor: colors.film }}
    />
  );
}
