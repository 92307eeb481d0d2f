/** A browser registers nothing. */
export async function eraseAlerts(): Promise<void> {}
