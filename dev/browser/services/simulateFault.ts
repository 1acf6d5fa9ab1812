import type {PreviewSettings, SettingsGetter} from '../previewSettings';

const POLL_INTERVAL_MS = 50;

/** Waits while the setting is `slow`, then rejects if it is `failing`. */
export async function simulateFault(
  getSettings: SettingsGetter,
  settingName: keyof PreviewSettings,
): Promise<void> {
  const deadline = performance.now() + getSettings().slowDelayMs;
  while (
    getSettings()[settingName] === 'slow' &&
    performance.now() < deadline
  ) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  if (getSettings()[settingName] === 'failing') {
    throw new Error(`Simulated failure: ${settingName} is "failing"`);
  }
}
