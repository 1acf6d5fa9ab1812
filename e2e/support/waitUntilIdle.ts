import type {Page} from '@playwright/test';

const POLL_INTERVAL_MS = 50;
/** Longer than the gap between two chained operations, and the skeleton's delay. */
const IDLE_POLL_COUNT = 4;
const IDLE_TIMEOUT_MS = 60_000;

/** Runs in the page. */
function listActivities(): string[] {
  const activities = {
    services: window.previewControls.countPendingOperations() > 0,
    images: Array.from(document.images).some(image => !image.complete),
    map: Array.from(document.querySelectorAll('[data-map-busy]')).some(map =>
      map.checkVisibility(),
    ),
    animations: document
      .getAnimations()
      .some(
        ({playState, effect}) =>
          playState === 'running' &&
          effect?.getTiming().iterations !== Infinity,
      ),
  };
  return Object.entries(activities).flatMap(([name, isActive]) =>
    isActive ? [name] : [],
  );
}

/** Waits for queries, images, visible maps and finite animations. */
export async function waitUntilIdle(page: Page): Promise<void> {
  const deadline = Date.now() + IDLE_TIMEOUT_MS;
  let idlePollCount = 0;

  while (idlePollCount < IDLE_POLL_COUNT) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    const activities = await page.evaluate(listActivities);
    idlePollCount = activities.length === 0 ? idlePollCount + 1 : 0;
    if (activities.length > 0 && Date.now() > deadline) {
      throw new Error(
        `Page is not idle after ${IDLE_TIMEOUT_MS} ms; active: ${activities.join(', ')}`,
      );
    }
  }
}
