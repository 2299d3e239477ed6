/**
 * Looks like a full-screen modal, but is pushed. On iOS a real one would cover toasts, turn every later screen into
 * a page sheet, and keep a sheet from opening while one of those leaves.
 */
export const RISES = { animation: "slide_from_bottom", gestureEnabled: false } as const;
