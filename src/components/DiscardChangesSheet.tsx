import {ConfirmSheet} from './ConfirmSheet';

interface DiscardChangesSheetProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardChangesSheet({
  onDiscard,
  onKeepEditing,
}: DiscardChangesSheetProps) {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="Your changes haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
