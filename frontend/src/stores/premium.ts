import { create } from "zustand";
import type { Db } from "@/db/database";

export const usePremium = create(() => ({ isPremium: false }));

export async function hydratePremium(_db: Db): Promise<void> {}
