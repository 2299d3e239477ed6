export async function syncHealth(): Promise<void> {}
