import {AppText} from '@/components/AppText';
import {Sheet} from '@/components/Sheet';

import {ENCODING_LABELS} from '../encodingLabels';
import {ChoiceChips} from './ChoiceChips';

interface EncodingSheetProps {
  encoding: string | undefined;
  onSelect: (encoding: string | undefined) => void;
  onClose: () => void;
}

export function EncodingSheet({
  encoding,
  onSelect,
  onClose,
}: EncodingSheetProps) {
  return (
    <Sheet title="Which language is it in?" onDismiss={onClose}>
      <AppText color="textSecondary">
        Choose the closest match and Pinfolio will read the file again.
      </AppText>
      <ChoiceChips
        labels={ENCODING_LABELS}
        selectedValue={encoding}
        onSelect={selectedEncoding => {
          onClose();
          onSelect(selectedEncoding);
        }}
      />
    </Sheet>
  );
}
