import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {AppText} from './AppText';
import {Button} from './Button';
import {Spinner} from './Spinner';
import {useAnnouncement} from './useAnnouncement';
import {useOverlay} from './useOverlay';
import {FADE_TRANSITION} from './useSlideTransition';

interface ProgressDialogProps {
  title: string;
  /** The current step, such as "Photo 12 of 48". */
  message: string;
  /** From 0 to 1. Without it, the dialog shows a spinner. */
  fraction?: number;
  /** Advice that stays the same for every step. */
  hint?: string;
  /** Omitted while the work cannot be cancelled. */
  onCancel?: () => void;
}

/** Open while mounted. Render it in a `Screen`'s `overlay`. */
export function ProgressDialog({
  title,
  message,
  fraction,
  hint,
  onCancel,
}: ProgressDialogProps) {
  useOverlay(() => onCancel?.());
  useAnnouncement(title);

  return (
    <Animated.View
      {...FADE_TRANSITION}
      role="dialog"
      aria-modal
      aria-label={title}
      style={StyleSheet.absoluteFill}>
      <View className="flex-1 items-center justify-center bg-scrim px-5">
        <View className="w-full max-w-[300px] gap-4 rounded-sheet bg-surface p-6">
          <View className="gap-1">
            <AppText role="heading" variant="heading" className="text-center">
              {title}
            </AppText>
            <AppText
              variant="footnote"
              color="textSecondary"
              className="text-center">
              {message}
            </AppText>
          </View>
          {fraction === undefined ? (
            <Spinner label={message} />
          ) : (
            <ProgressBar label={message} fraction={fraction} />
          )}
          {hint && (
            <AppText
              variant="caption"
              color="textSecondary"
              className="text-center">
              {hint}
            </AppText>
          )}
          {onCancel && (
            <Button
              variant="secondary"
              size="bar"
              label="Cancel"
              onPress={onCancel}
            />
          )}
        </View>
      </View>
    </Animated.View>
  );
}

function ProgressBar({label, fraction}: {label: string; fraction: number}) {
  const percent = Math.floor(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2">
      <View className="h-1.5 overflow-hidden rounded-full bg-divider">
        <View
          style={{width: `${percent}%`}}
          className="h-full rounded-full bg-accent"
        />
      </View>
      <AppText variant="label" color="accent" className="text-center">
        {percent}%
      </AppText>
    </View>
  );
}
