/** An installed app needs no copy of itself to start without a connection. */
export async function keepAppCopy(): Promise<void> {}
