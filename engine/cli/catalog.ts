import { catalog } from "../src/catalog";
import { table } from "./table";

export const formatCatalog = (): string =>
  table([
    ["Id", "Pattern", "Level", "Muscles", "Equipment"],
    ...catalog.map(({ id, pattern, difficulty, muscles, equipment }) => [
      id,
      pattern,
      difficulty,
      muscles.join(", "),
      equipment.join(", "),
    ]),
  ]);
