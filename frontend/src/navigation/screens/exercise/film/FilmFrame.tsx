import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import type { FrameProps } from "./frame";

// The library hands an address outside its whitelist to the system's browser. We refuse it instead.
const EVERY_ORIGIN = ["*"];

export function FilmFrame({ ref, url, title, takesDrags, onMessage, onError }: FrameProps) {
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
      nestedScrollEnabled={takesDrags}
      // The page is told the text size. Left unset, Android would enlarge it a second time.
      textZoom={100}
      allowsLinkPreview={false}
      setBuiltInZoomControls={false}
      style={styles.clear}
    />
  );
}

// What is behind it shows until the page paints.
const styles = StyleSheet.create({ clear: { backgroundColor: "transparent" } });
