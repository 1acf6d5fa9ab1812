import clsx from 'clsx';
import {type ReactNode, useState} from 'react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_PASSCODE_LENGTH} from '@/models/lock';

import {AppMark} from '../AppMark';
import {AppText} from '../AppText';
import {TopBar} from '../TopBar';
import {useAnnouncement} from '../useAnnouncement';
import {Keypad} from './Keypad';
import {PasscodeDots} from './PasscodeDots';

/** Heights of the safe area. */
const MIN_HEIGHT_FOR_FULL_SIZE = 718;
const MIN_HEIGHT_FOR_TOP_BAR_AND_MARK = 610;

export interface PasscodeMessage {
  text: string;
  isError?: boolean;
  /** Replaces `text` for screen readers, where that changes every second. */
  announcement?: string;
}

interface PasscodePadProps {
  title: string;
  message?: PasscodeMessage;
  isBusy?: boolean;
  isDisabled?: boolean;
  footer?: ReactNode;
  /** Returns whether the passcode is accepted. The digits clear either way. */
  onSubmit: (passcode: string) => boolean | Promise<boolean>;
  /** Adds a top bar with a close button. */
  onClose?: () => void;
}

/** Fills the screen. It has its own keypad, so no system keyboard sees the passcode. */
export function PasscodePad({
  title,
  message,
  isBusy = false,
  isDisabled = false,
  footer,
  onSubmit,
  onClose,
}: PasscodePadProps) {
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  const [digits, setDigits] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [rejectionCount, setRejectionCount] = useState(0);
  const isCompact = height < MIN_HEIGHT_FOR_FULL_SIZE;
  const hasMark = !onClose || height >= MIN_HEIGHT_FOR_TOP_BAR_AND_MARK;
  useAnnouncement(
    message?.isError ? (message.announcement ?? message.text) : title,
  );

  async function submitDigits() {
    setIsSubmitting(true);
    const isAccepted = await onSubmit(digits);
    setIsSubmitting(false);
    setDigits('');
    if (!isAccepted) {
      setRejectionCount(count => count + 1);
    }
  }

  return (
    <View style={{paddingBottom: insets.bottom}} className="flex-1">
      {onClose ? (
        <TopBar dismissKind="close" onDismiss={onClose} />
      ) : (
        <View
          style={{marginTop: insets.top}}
          className={clsx(!isCompact && 'h-[50px]')}
        />
      )}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center justify-center px-5">
        {hasMark && (
          <View className={isCompact ? 'mb-3' : 'mb-5'}>
            <AppMark size={isCompact ? 44 : 56} />
          </View>
        )}
        <AppText
          role="heading"
          variant="title"
          className={clsx('text-center', isCompact ? 'mb-3.5' : 'mb-[26px]')}>
          {title}
        </AppText>
        <PasscodeDots
          digitCount={digits.length}
          isInvalid={message?.isError === true && digits === ''}
          rejectionCount={rejectionCount}
        />
        <View
          className={clsx(
            'justify-center',
            isCompact ? 'min-h-12' : 'min-h-[82px] pb-3.5',
          )}>
          {message && (
            <AppText
              variant="label"
              color={message.isError ? 'error' : 'textSecondary'}
              style={styles.message}
              className="text-center">
              {message.text}
            </AppText>
          )}
        </View>
        <Keypad
          digitCount={digits.length}
          isCompact={isCompact}
          isBusy={isBusy || isSubmitting}
          isDisabled={isDisabled}
          onDigit={digit =>
            setDigits(current =>
              (current + digit).slice(0, MAX_PASSCODE_LENGTH),
            )
          }
          onDelete={() => setDigits(current => current.slice(0, -1))}
          onConfirm={submitDigits}
        />
        <View
          className={clsx(
            'w-full justify-center',
            isCompact ? 'min-h-24 pt-2' : 'min-h-[104px] pt-4',
          )}>
          {footer}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({message: {fontVariant: ['tabular-nums']}});
