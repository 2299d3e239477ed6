import {
  describeLines,
  leftOutByReason,
  namesOnLines,
  type ExportFile,
  type LeftOutRow,
} from "@workout/engine/transfer";
import { useMemo } from "react";
import { Row } from "@/components/ui";
import { counted } from "@/constants/labels";
import { LongGroup } from "./LongGroup";

export function LeftOutRows({ file, rows }: { file: ExportFile; rows: LeftOutRow[] }) {
  const groups = useMemo(() => leftOutByReason(rows), [rows]);
  return (
    <LongGroup
      title={`Left out: ${counted(rows.length, "row")}`}
      items={groups}
      rowOf={({ reason, lines }) => (
        <Row
          key={reason}
          title={reason}
          subtitle={[namesOnLines(file, lines), describeLines(lines)].filter(Boolean).join(" · ")}
        />
      )}
    />
  );
}
