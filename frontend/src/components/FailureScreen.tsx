import { Component, type ReactNode } from "react";
import { restartApp } from "@/services/restart";
import { attempt } from "@/stores/attempt";
import { saveBackup } from "@/stores/backup";
import { Button, EmptyState, Screen } from "./ui";

export function FailureScreen({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}) {
  return (
    <Screen footer={<Button title="Reload" onPress={restartApp} />}>
      <EmptyState icon="alert-circle" title={title} message={message}>
        {children}
      </EmptyState>
    </Screen>
  );
}

/** Shows a way back in place of a screen that failed to draw. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Everything you logged is saved. Reload to carry on."
      >
        {/* If the fault comes back at every launch, Settings is out of reach. */}
        <Button title="Save a backup" variant="secondary" compact onPress={() => attempt(saveBackup)} />
      </FailureScreen>
    );
  }
}
