import { useFocusEffect } from "@react-navigation/native";
import { readMessageToApp, writeFilmMessage, type FilmLine, type MessageToPage } from "@workout/engine/film";
import * as Speech from "expo-speech";
import { useCallback, useEffect, useRef, useState } from "react";
import { AccessibilityInfo, AppState } from "react-native";
import { useTextScale } from "@/components/ui";
import { useGate } from "@/hooks/useGate";
import { attempt } from "@/stores/attempt";
import { filmBuilds, filmVoice } from "@/stores/film";
import { useNetwork } from "@/stores/network";
import { useGender } from "@/stores/profile";
import type { FrameHandle } from "./frame";
import { useAwakeWhile } from "./useAwakeWhile";
import { useFilmLoad } from "./useFilmLoad";
import { useSight } from "./useSight";

/** What the page has last said of itself. */
const FRESH_PAGE = { line: null as FilmLine | null, fullScreen: false, running: false, menu: false };

async function say(text: string | null) {
  await Speech.stop();
  // On iOS the app's own audio session would stop the trainee's music. The system's speaks over it.
  if (text) Speech.speak(text, { language: "en", useApplicationAudioSession: false });
}

/** The app's side of the conversation with a film's page. */
export function useFilm() {
  const frame = useRef<FrameHandle>(null);
  const gender = useGender();
  const isOnline = useNetwork((state) => state.isOnline);
  const isLocked = useGate().isLocked("videos");
  const { report, ...load } = useFilmLoad({ isOnline, isLocked });
  const { isInSight, ...watchers } = useSight();
  const textScale = useTextScale();
  const [lastHeard, setLastHeard] = useState(FRESH_PAGE);
  const isReady = load.status === "showing";
  const page = isReady ? lastHeard : FRESH_PAGE;
  const note = (change: Partial<typeof page>) => setLastHeard((heard) => ({ ...heard, ...change }));

  useAwakeWhile(page.running);

  const send = useCallback(
    (message: MessageToPage) => frame.current?.postMessage(writeFilmMessage(message)),
    [],
  );

  async function greet() {
    setLastHeard(FRESH_PAGE);
    send({ type: "settings", inSight: isInSight, textScale });
    const reducedMotion = await AccessibilityInfo.isReduceMotionEnabled();
    send({ type: "settings", build: filmBuilds.get()[gender], voice: filmVoice.get(), reducedMotion });
  }

  function receive(data: unknown) {
    const message = readMessageToApp(data);
    switch (message?.type) {
      case "loaded":
        report("answered");
        return void greet();
      case "ready":
        return report("ready");
      case "failed":
        // Without WebGL the page itself says what is wrong.
        return report(message.reason === "webgl" ? "ready" : "failed");
      case "playing":
        return note({ line: message.line });
      case "speak":
        return void say(message.text);
      case "fullScreen":
      case "running":
      case "menu":
        return note({ [message.type]: message.on });
      case "buildChanged":
        return void attempt(() => filmBuilds.set({ ...filmBuilds.get(), [gender]: message.build }));
      case "voiceChanged":
        return void attempt(() => filmVoice.set(message.on));
    }
  }

  useFocusEffect(
    useCallback(() => {
      const pause = () => {
        send({ type: "pause" });
        void say(null);
      };
      const listener = AppState.addEventListener("change", (state) => state !== "active" && pause());
      return () => {
        listener.remove();
        pause();
      };
    }, [send]),
  );

  useEffect(() => send({ type: "settings", inSight: isInSight, textScale }), [send, isInSight, textScale]);

  useEffect(() => (isReady ? () => void say(null) : undefined), [isReady]);

  const fail = useCallback(() => report("failed"), [report]);

  function leaveFullScreen() {
    note({ fullScreen: false });
    send({ type: "settings", fullScreen: false });
  }

  return {
    frame,
    ...load,
    ...watchers,
    isReady,
    playingLine: page.line,
    isFullScreen: page.fullScreen,
    isMenuOpen: page.menu,
    leaveFullScreen,
    seek: (to: FilmLine) => send({ type: "seek", line: to }),
    receive,
    fail,
    retry: () => report("reset"),
  } as const;
}

export type Film = ReturnType<typeof useFilm>;
