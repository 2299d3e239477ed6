import { NO_ENTITLEMENT, type Entitlement } from "@workout/engine/account";
import { addYears } from "date-fns/addYears";
import { useEffect, useState } from "react";
import { InlineError, RowGroup, Section, ToggleRow } from "@/components/ui";
import { now } from "@/services/clock";
import { syncServices } from "@/stores/syncServices";
import { getStandIn, putStandIn, type StandIn } from "../standInAccount";
import { Choices } from "./Choices";

const FAILURES = { none: "Answers", timeout: "Times out", unauthorized: "Answers 401" };

const yearOfPremium = (): Entitlement => ({
  premium: true,
  productId: "premium_yearly",
  expiresAt: addYears(now(), 1).toISOString(),
});

export function AccountSwitches() {
  const [standIn, setStandIn] = useState<StandIn | Error>();
  useEffect(() => void getStandIn().then(setStandIn, setStandIn), []);
  const change = (change: Partial<StandIn>) =>
    void putStandIn(change).then(setStandIn, setStandIn).then(syncServices);

  return (
    <Section title="Stand-in account" footer={"Email: local@example.com\nPassword: local-password"}>
      {standIn instanceof Error ? (
        <InlineError message={standIn.message} />
      ) : (
        standIn && (
          <>
            <Choices
              label="The backend"
              titles={FAILURES}
              value={standIn.failure}
              onChange={(failure) => change({ failure })}
            />
            <RowGroup>
              <ToggleRow
                title="The account has Premium"
                value={standIn.entitlement.premium}
                onChange={(isOn) => change({ entitlement: isOn ? yearOfPremium() : NO_ENTITLEMENT })}
              />
            </RowGroup>
          </>
        )
      )}
    </Section>
  );
}
