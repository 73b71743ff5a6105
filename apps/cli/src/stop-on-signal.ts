/** Stops gracefully on Ctrl+C or SIGTERM. npm passes a signal on as well, so repeats are ignored. */
export function stopOnSignal(stop: () => Promise<void>) {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
  }
}
