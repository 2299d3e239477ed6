import { useFocusEffect } from "@react-navigation/native";
import { readMessageToApp, writeFilmMessage, type FilmLine, type MessageToPage } from "@workout/engine/film";
import * as Speech from "expo-speech";
import { useCallback, useEffect, useRef, useState } from "react";
import { AccessibilityInfo, AppState } from "react-native";
import { useGate } from "@/hooks/useGate";
import { attempt } from "@/stores/attempt";
import { filmBuilds, filmVoice } from "@/stores/film";
import { useNetwork } from "@/stores/network";
import { useGender } from "@/stores/profile";
import type { FrameHandle } from "./frame";
import { useFilmLoad } from "./useFilmLoad";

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
  const isWanted = isOnline && !isLocked;
  const { report, ...load } = useFilmLoad(isWanted);
  const [line, setLine] = useState<FilmLine | null>(null);
  const [isFullScreen, setFullScreen] = useState(false);
  const isReady = isWanted && !load.isTroubled && load.stage !== "requested";

  const send = useCallback(
    (message: MessageToPage) => frame.current?.postMessage(writeFilmMessage(message)),
    [],
  );

  async function greet() {
    setLine(null);
    setFullScreen(false);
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
        return setLine(message.line);
      case "speak":
        return void say(message.text);
      case "fullScreen":
        return setFullScreen(message.on);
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

  useEffect(() => (isReady ? () => void say(null) : undefined), [isReady]);

  const fail = useCallback(() => report("failed"), [report]);

  const leaveFullScreen = useCallback(() => {
    setFullScreen(false);
    send({ type: "settings", fullScreen: false });
  }, [send]);

  return {
    frame,
    attempt: load.attempt,
    status: !isOnline ? "offline" : isLocked ? "locked" : load.isTroubled ? "unreachable" : "showing",
    isReady,
    playingLine: isReady ? line : null,
    isFullScreen: isReady && isFullScreen,
    leaveFullScreen,
    seek: (to: FilmLine) => send({ type: "seek", line: to }),
    receive,
    fail,
    retry: () => report("reset"),
  } as const;
}

export type Film = ReturnType<typeof useFilm>;
