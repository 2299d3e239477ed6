import { useState } from "react";
import { Row, RowGroup, Sheet, Stack } from "@/components/ui";
import { AccountSwitches } from "./AccountSwitches";
import { DateSwitches } from "./DateSwitches";
import { HealthSwitches } from "./HealthSwitches";
import { StoreSwitches } from "./StoreSwitches";

export function LocalModeSection() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RowGroup title="Testing" footer="A release has none of this.">
        <Row
          icon="sliders"
          title="Local mode"
          subtitle="Date, test store, health store and account"
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <Sheet visible={isOpen} title="Local mode" onClose={() => setOpen(false)}>
        <Stack gap="xl">
          <DateSwitches />
          <StoreSwitches />
          <HealthSwitches />
          <AccountSwitches />
        </Stack>
      </Sheet>
    </>
  );
}
