export async function eraseAlerts(): Promise<void> {}
