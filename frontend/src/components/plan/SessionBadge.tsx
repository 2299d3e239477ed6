import { Badge } from "@/components/ui";
import { SESSION_STATE_LABELS, type SessionState } from "./sessionFacts";

const TONES = {
  in_progress: "live",
  done: "live",
  today: "ink",
  missed: "neutral",
  skipped: "neutral",
} as const;

export const SessionBadge = ({ state }: { state: SessionState }) =>
  state === "ahead" ? null : (
    <Badge
      title={SESSION_STATE_LABELS[state]}
      tone={TONES[state]}
      icon={state === "done" ? "check" : undefined}
    />
  );
