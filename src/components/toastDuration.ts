import {AccessibilityInfo} from 'react-native';

import type {Toast} from '@/atoms/toast';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** A screen reader user must move the focus to the action first. */
const SCREEN_READER_ACTION_DURATION_MS = 30_000;

export async function getToastDurationMs({action}: Toast): Promise<number> {
  if (action === undefined) {
    return MESSAGE_DURATION_MS;
  }
  const [isScreenReaderEnabled, recommendedDurationMs] = await Promise.all([
    AccessibilityInfo.isScreenReaderEnabled(),
    // Android's "Time to take action" setting.
    AccessibilityInfo.getRecommendedTimeoutMillis(ACTION_DURATION_MS),
  ]);
  return Math.max(
    recommendedDurationMs,
    isScreenReaderEnabled
      ? SCREEN_READER_ACTION_DURATION_MS
      : ACTION_DURATION_MS,
  );
}
