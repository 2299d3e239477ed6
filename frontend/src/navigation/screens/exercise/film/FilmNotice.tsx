import { ExerciseStill } from "@/components/ExerciseStill";
import { Card, Icon, IconButton, Row } from "@/components/ui";
import { useGate } from "@/hooks/useGate";
import type { FilmStatus } from "./load";

interface Props {
  exerciseId: string;
  status: Exclude<FilmStatus, "loading" | "showing">;
  onRetry: () => void;
}

/** Why there is no film, and what would bring it. */
export function FilmNotice({ exerciseId, status, onRetry }: Props) {
  const { openPaywall } = useGate();
  const lock = <Icon name="lock" color="premium" />;
  const starts = "It starts by itself when there is one. The cues below work offline.";
  const rest = {
    offline: { subtitle: starts },
    unreachable: {
      subtitle: starts,
      trailing: <IconButton icon="refresh-cw" label="Try the video again" onPress={onRetry} />,
    },
    lockedOffline: {
      subtitle: "It also needs Premium. The cues below are free and work offline.",
      trailing: lock,
    },
  };
  return (
    <Card variant="flush" aria-live="polite">
      {status === "locked" ? (
        <Row
          leading={<ExerciseStill exerciseId={exerciseId} />}
          title="Watch the video with Premium"
          subtitle="The lift, its mistakes and their fixes"
          trailing={lock}
          onPress={() => openPaywall("videos")}
        />
      ) : (
        <Row icon="wifi-off" title="Video needs a connection" {...rest[status]} />
      )}
    </Card>
  );
}
