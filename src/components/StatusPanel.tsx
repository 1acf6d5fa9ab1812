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
}

/** Fills its parent with an empty, error or offline state. */
export function StatusPanel({
  illustration,
  title,
  message,
  action,
  secondaryAction,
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
        className="mt-5 max-w-full text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="mt-1 max-w-[280px] text-center">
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
