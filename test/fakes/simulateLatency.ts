/** Uses no timer for 0, and never resolves for Infinity. */
export function simulateLatency(latencyMs: number): Promise<void> {
  return new Promise((resolve) => {
    if (latencyMs === 0) resolve();
    else if (latencyMs !== Infinity) setTimeout(resolve, latencyMs);
  });
}
