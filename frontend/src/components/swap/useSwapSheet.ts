import { useCallback, useState } from "react";
import { useGate } from "@/hooks/useGate";

/** Which plan item the swap sheet is open for. A locked swap opens the paywall instead. */
export function useSwapSheet() {
  const gate = useGate();
  const [itemId, setItemId] = useState<string | null>(null);
  const open = useCallback((id: string) => gate.guard("swaps", () => setItemId(id)), [gate]);
  const close = useCallback(() => setItemId(null), []);
  return { itemId, open, close };
}
