// Written by `npm run films:stills`.
export const stills: Record<string, number | undefined> = {};
