import clsx from 'clsx';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {AppText} from './AppText';
import {Button} from './Button';
import type {LabeledAction} from './LabeledAction';

interface StatusPanelProps {
  /** Usually an `IconDisc`. */
  illustration: ReactNode;
  title: string;
  message: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
  /** For a background that is black in both color schemes. */
  isOnBlack?: boolean;
}

/** Fills its parent with an empty, error or offline state. */
export function StatusPanel({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isOnBlack = false,
}: StatusPanelProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow items-center justify-center px-5 pb-20 pt-6">
      {illustration}
      <AppText
        role="heading"
        variant="heading"
        color={isOnBlack ? 'white' : 'textPrimary'}
        className="mt-5 max-w-full text-center">
        {title}
      </AppText>
      <AppText
        color={isOnBlack ? 'white' : 'textSecondary'}
        className={clsx(
          'mt-1 max-w-[280px] text-center',
          isOnBlack && 'opacity-75',
        )}>
        {message}
      </AppText>
      {action && <Button {...action} className="mt-6 min-w-[180px]" />}
      {secondaryAction && (
        <Button
          {...secondaryAction}
          variant="text"
          size="compact"
          className="mt-2"
        />
      )}
    </ScrollView>
  );
}
