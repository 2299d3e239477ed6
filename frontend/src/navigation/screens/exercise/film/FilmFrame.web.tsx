import { useEffect, useImperativeHandle, useRef } from "react";
import type { FrameProps } from "./frame";

/** An iframe reports no errors: a page that fails simply never answers. */
export function FilmFrame({ ref, url, title, onMessage }: FrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const { origin } = new URL(url);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => frame.current?.contentWindow?.postMessage(text, origin) }),
    [origin],
  );

  useEffect(() => {
    const receive = (event: MessageEvent) => {
      if (event.origin === origin && event.source === frame.current?.contentWindow) onMessage(event.data);
    };
    window.addEventListener("message", receive);
    return () => window.removeEventListener("message", receive);
  }, [origin, onMessage]);

  return <iframe ref={frame} src={url} title={title} style={{ width: "100%", height: "100%", border: 0 }} />;
}
