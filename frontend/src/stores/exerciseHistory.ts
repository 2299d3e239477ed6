import { read } from "@/db/database";
import { recentResults, type ExerciseResult } from "@/db/repositories/history";

export type { ExerciseResult };

export const loadRecentResults = (exerciseId: string, limit: number): Promise<ExerciseResult[]> =>
  read((db) => recentResults(db, exerciseId, limit));
