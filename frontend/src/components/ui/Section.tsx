import type { ReactNode } from "react";
import { Stack } from "./Stack";
import { Text } from "./Text";

export interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Content between an overline and an explanatory footer. */
export function Section({ title, footer, children }: SectionProps) {
  return (
    <Stack>
      {title ? (
        <Text variant="overline" role="heading">
          {title}
        </Text>
      ) : null}
      {children}
      {footer ? <Text variant="hint">{footer}</Text> : null}
    </Stack>
  );
}
