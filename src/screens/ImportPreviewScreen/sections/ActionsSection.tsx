import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {ButtonPair} from '@/components/ButtonPair';
import type {LimitViolation} from '@/features/import/importPlan';
import {usePickImportFile} from '@/hooks/importDocuments';

import {describeViolation} from '../previewMessages';

interface MainButtonProps {
  hasPoints: boolean;
  markerCount: number;
  violation: LimitViolation | null;
  onSplit: () => void;
  onImport: () => void;
}

interface ActionsSectionProps extends MainButtonProps {
  onChangeColumns?: () => void;
}

export function ActionsSection({
  onChangeColumns,
  ...buttonProps
}: ActionsSectionProps) {
  const {violation} = buttonProps;
  const mainButton = <MainButton {...buttonProps} />;

  return (
    <>
      {violation && (
        <Banner tone="warning" message={describeViolation(violation)} />
      )}
      {onChangeColumns ? (
        <ButtonPair
          secondary={
            <Button
              variant="secondary"
              label="Columns"
              onPress={onChangeColumns}
            />
          }
          primary={mainButton}
        />
      ) : (
        mainButton
      )}
    </>
  );
}

function MainButton({
  hasPoints,
  markerCount,
  violation,
  onSplit,
  onImport,
}: MainButtonProps) {
  const pickAnotherFile = usePickImportFile('replace');

  if (!hasPoints) {
    return <Button label="Choose another file" onPress={pickAnotherFile} />;
  }
  if (violation?.limitName === 'markers') {
    const {splitTargetCount} = violation;
    const label =
      splitTargetCount === 1
        ? 'Continue in a new map'
        : `Split into ${splitTargetCount} maps`;
    return <Button label={label} onPress={onSplit} />;
  }
  return (
    <Button
      label="Import"
      isDisabled={violation !== null || markerCount === 0}
      onPress={onImport}
    />
  );
}
