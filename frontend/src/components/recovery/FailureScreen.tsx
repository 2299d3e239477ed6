import { Component, type ReactNode } from "react";
import { Button, EmptyState, Screen } from "@/components/ui";
import { restartApp } from "@/services/restart";
import { dismissDamage } from "@/stores/recovery";
import { RecoveryRows } from "./RecoveryRows";

interface Props {
  title: string;
  message: string;
  /** False when the data is out of reach, and not at fault. */
  canRecover?: boolean;
  footer?: ReactNode;
}

/** Stands in for the whole app, so it has every way out that Settings would. */
export function FailureScreen({ title, message, canRecover = true, footer }: Props) {
  return (
    <Screen footer={footer ?? <Button title="Reload" onPress={restartApp} />}>
      <EmptyState icon="alert-circle" title={title} message={message} />
      {canRecover && <RecoveryRows />}
    </Screen>
  );
}

export const DamageScreen = () => (
  <FailureScreen
    title="Your data needs repair"
    message="Part of the file that holds your plan and history cannot be read. A repair keeps the rest, and fills the gaps from a copy on this phone."
    footer={<Button title="Not now" variant="secondary" onPress={dismissDamage} />}
  />
);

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
      />
    );
  }
}
