import { useEffect, useImperativeHandle, useRef, useState } from "react";
import type { FrameProps } from "./frame";

/** An iframe loads an error page like any other. Ours speaks before it has loaded, so silence is the error. */
const SILENCE_MS = 1000;

export function FilmFrame({ ref, url, title, onMessage, onError }: FrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const { origin } = new URL(url);
  const [hasLoaded, setLoaded] = useState(false);
  const [hasSpoken, setSpoken] = useState(false);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => frame.current?.contentWindow?.postMessage(text, origin) }),
    [origin],
  );

  useEffect(() => {
    const receive = (event: MessageEvent) => {
      if (event.origin !== origin || event.source !== frame.current?.contentWindow) return;
      setSpoken(true);
      onMessage(event.data);
    };
    window.addEventListener("message", receive);
    return () => window.removeEventListener("message", receive);
  }, [origin, onMessage]);

  useEffect(() => {
    if (!hasLoaded || hasSpoken) return;
    const timer = setTimeout(onError, SILENCE_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded, hasSpoken, onError]);

  return (
    <iframe
      ref={frame}
      src={url}
      title={title}
      onLoad={() => setLoaded(true)}
      style={{ position: "relative", width: "100%", height: "100%", border: 0 }}
    />
  );
}
