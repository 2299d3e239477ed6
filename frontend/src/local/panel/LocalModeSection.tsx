import { useState } from "react";
import { ScrollView } from "react-native";
import { Row, RowGroup, Sheet } from "@/components/ui";
import { themedStyles } from "@/hooks/useTheme";
import { AccountSwitches } from "./AccountSwitches";
import { DateSwitches } from "./DateSwitches";
import { HealthSwitches } from "./HealthSwitches";
import { StoreSwitches } from "./StoreSwitches";

export function LocalModeSection() {
  const styles = useStyles();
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
      {/* At its full height, since the account's switches arrive late and would move the others. */}
      <Sheet visible={isOpen} title="Local mode" scroll={false} onClose={() => setOpen(false)}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.panel}>
          <DateSwitches />
          <StoreSwitches />
          <HealthSwitches />
          <AccountSwitches />
        </ScrollView>
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  panel: { gap: space.xl, padding: space.gutter, paddingTop: space.xs },
}));
