const IDLE_DELAY_MS = 100;

function waitForTimeout(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** A browser paints just after its animation frame callbacks. */
export async function waitForPaint(): Promise<void> {
  await new Promise(requestAnimationFrame);
  await waitForTimeout(0);
}

export async function waitForIdle(): Promise<void> {
  await waitForPaint();
  await waitForPaint();
  await waitForTimeout(IDLE_DELAY_MS);
}
