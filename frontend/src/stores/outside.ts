export async function syncWithOutside(): Promise<void> {}
