import { Button, EmptyState } from "@/components/ui";

export const Unreadable = ({ onRetry }: { onRetry: () => void }) => (
  <EmptyState
    icon="alert-circle"
    title="Your history could not be read"
    message="Nothing has been changed or lost."
  >
    <Button title="Try again" variant="secondary" compact onPress={onRetry} />
  </EmptyState>
);
