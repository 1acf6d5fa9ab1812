import type {RouteProps} from '@/routes/routes';

import {ExistingMarkerEditor} from './ExistingMarkerEditor';
import {NewMarkerEditor} from './NewMarkerEditor';

export function MarkerEditorScreen({
  route: {params},
}: RouteProps<'MarkerEditor'>) {
  return 'markerId' in params ? (
    <ExistingMarkerEditor markerId={params.markerId} />
  ) : (
    <NewMarkerEditor {...params} />
  );
}
