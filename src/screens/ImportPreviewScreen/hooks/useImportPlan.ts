import {useMemo, useState} from 'react';

import {
  type ImportOptions,
  type ImportPlan,
  createImportPlan,
  suggestDestination,
} from '@/features/import/importPlan';
import type {ImportContents} from '@/features/import/importSource';
import type {ImportedMarker} from '@/features/import/parsing';
import type {DestinationMap} from '@/models/destinationMap';

import {type PreviewGroup, createPreviewGroups} from '../previewGroups';

interface ImportPlanState extends ImportPlan {
  addedMarkers: ImportedMarker[];
  groups: PreviewGroup[];
  options: ImportOptions;
  updateOptions: (changes: Partial<ImportOptions>) => void;
}

export function useImportPlan(
  contents: ImportContents,
  existingMaps: DestinationMap[],
): ImportPlanState {
  const [options, setOptions] = useState<ImportOptions>(() => ({
    destination: suggestDestination(contents.maps, existingMaps),
    includesDuplicates: false,
    allowsSplit: false,
  }));

  const preview = useMemo(() => {
    const plan = createImportPlan(contents.maps, existingMaps, options);
    const addedMarkers = plan.targets.flatMap(target => target.markers);
    return {
      ...plan,
      addedMarkers,
      groups: createPreviewGroups(contents, addedMarkers, plan.duplicates),
    };
  }, [contents, existingMaps, options]);

  return {
    ...preview,
    options,
    // Consent to a split covers only the ImportPlan that it was given for.
    updateOptions: changes =>
      setOptions({...options, allowsSplit: false, ...changes}),
  };
}
