import { useState, type ReactElement } from "react";
import { Row, RowGroup } from "@/components/ui";

const AT_FIRST = 6;
const AT_A_TIME = 50;

interface Props<Item> {
  title: string;
  footer?: string;
  items: Item[];
  rowOf: (item: Item) => ReactElement;
}

/** The first few rows, and more on request. Nothing when there are none. */
export function LongGroup<Item>({ items, rowOf, ...section }: Props<Item>) {
  const [shown, setShown] = useState(AT_FIRST);
  const more = Math.min(AT_A_TIME, items.length - shown);
  if (items.length === 0) return null;
  return (
    <RowGroup {...section}>
      {items.slice(0, shown).map(rowOf)}
      {more > 0 && (
        <Row
          icon="chevron-down"
          title={`Show ${more} more`}
          trailing={null}
          onPress={() => setShown(shown + more)}
        />
      )}
    </RowGroup>
  );
}
