import {Banner} from '@/components/Banner';
import type {CoordinateInput} from '@/models/coordinateInput';
import {COORDINATE_INPUT_MESSAGES} from '@/models/coordinateInputMessages';

interface PasteResultBannerProps {
  result: CoordinateInput | undefined;
  /** True when the clipboard could not be read. */
  hasFailed: boolean;
}

export function PasteResultBanner({result, hasFailed}: PasteResultBannerProps) {
  const kind = hasFailed ? 'notPosition' : result?.kind;

  if (kind === undefined || kind === 'position') {
    return null;
  }
  return <Banner tone="warning" message={COORDINATE_INPUT_MESSAGES[kind]} />;
}
