export const FILE_KINDS = {
  backup: {
    mimeType: "application/json",
    UTI: "public.json",
    dialogTitle: "Save backup",
    // Android's providers label a JSON file in several ways.
    accepted: ["application/json", "application/octet-stream", "text/plain"],
  },
  csv: {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
    dialogTitle: "Export workouts",
    // And a CSV file in more ways than can be listed.
    accepted: ["*/*"],
  },
};

export type FileKind = keyof typeof FILE_KINDS;
