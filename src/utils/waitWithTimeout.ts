/** A timeout does not cancel `promise`. */
export async function waitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | 'timedOut'> {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const expiry = new Promise<'timedOut'>((resolve) => {
    timeout = setTimeout(() => resolve('timedOut'), timeoutMs);
  });
  try {
    return await Promise.race([promise, expiry]);
  } finally {
    clearTimeout(timeout);
  }
}
