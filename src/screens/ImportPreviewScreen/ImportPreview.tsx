import {useMemo, useState} from 'react';
import {View} from 'react-native';

import {Banner} from '@/components/Banner';
import type {ImportContents} from '@/features/import/importSource';
import type {DestinationMap} from '@/models/destinationMap';
import {getFileName} from '@/models/filePath';
import {getWriteErrorMessage} from '@/models/writeErrorMessage';

import {DestinationSheet} from './components/DestinationSheet';
import {EncodingSheet} from './components/EncodingSheet';
import {ImportLayout} from './components/ImportLayout';
import {TaskOverlay} from './components/TaskOverlay';
import {useImportPlan} from './hooks/useImportPlan';
import {useImportTask} from './hooks/useImportTask';
import {ActionsSection} from './sections/ActionsSection';
import {DestinationSection} from './sections/DestinationSection';
import {EncodingSection} from './sections/EncodingSection';
import {FileSummarySection} from './sections/FileSummarySection';
import {ItemsSection} from './sections/ItemsSection';
import {NoPointsSection} from './sections/NoPointsSection';
import {selectMarkerSamples} from './textSamples';

type SheetName = 'destination' | 'encoding';

interface ImportPreviewProps {
  documentPath: string;
  contents: ImportContents;
  currentMaps: DestinationMap[];
  encoding: string | undefined;
  onSelectEncoding: (encoding: string | undefined) => void;
  onChangeColumns?: () => void;
}

export function ImportPreview({
  documentPath,
  contents,
  currentMaps,
  encoding,
  onSelectEncoding,
  onChangeColumns,
}: ImportPreviewProps) {
  const task = useImportTask();
  const [mapsBeforeImport, setMapsBeforeImport] = useState(currentMaps);
  // After the commit, currentMaps would make every imported marker a duplicate.
  const existingMaps =
    task.state.status === 'succeeded' ? mapsBeforeImport : currentMaps;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const {targets, violation, addedMarkers, groups, options, updateOptions} =
    useImportPlan(contents, existingMaps);
  const {maps, skippedItems} = contents;
  const hasPoints = maps.length > 0;
  const textSamples = useMemo(() => selectMarkerSamples(maps), [maps]);

  function startImport() {
    setMapsBeforeImport(currentMaps);
    task.startImport({documentPath, targets});
  }

  function renderOverlay() {
    switch (sheetName) {
      case 'destination':
        return (
          <DestinationSheet
            maps={maps}
            existingMaps={existingMaps}
            destination={options.destination}
            onSelect={destination => {
              updateOptions({destination});
              setSheetName(null);
            }}
            onClose={() => setSheetName(null)}
          />
        );
      case 'encoding':
        return (
          <EncodingSheet
            encoding={encoding}
            onSelect={onSelectEncoding}
            onClose={() => setSheetName(null)}
          />
        );
      case null:
        return <TaskOverlay task={task} />;
    }
  }

  return (
    <ImportLayout
      actions={
        <>
          {task.state.status === 'failed' && (
            <Banner
              tone="error"
              message={getWriteErrorMessage(task.state.error)}
            />
          )}
          <ActionsSection
            hasPoints={hasPoints}
            markerCount={addedMarkers.length}
            violation={violation}
            onChangeColumns={onChangeColumns}
            onSplit={() => updateOptions({allowsSplit: true})}
            onImport={startImport}
          />
        </>
      }
      overlay={renderOverlay()}>
      <ItemsSection
        groups={groups}
        includesDuplicates={options.includesDuplicates}
        onIncludeDuplicates={includesDuplicates =>
          updateOptions({includesDuplicates})
        }
        header={
          hasPoints ? (
            <>
              <View className="gap-5 px-5 pb-4 pt-3">
                <FileSummarySection
                  fileName={getFileName(documentPath)}
                  maps={maps}
                  addedMarkers={addedMarkers}
                  isReady={violation === null}
                />
                <DestinationSection
                  destination={options.destination}
                  targets={targets}
                  existingMaps={existingMaps}
                  onChange={() => setSheetName('destination')}
                />
              </View>
              <EncodingSection
                samples={textSamples}
                onChange={() => setSheetName('encoding')}
              />
            </>
          ) : (
            <NoPointsSection skippedItems={skippedItems} />
          )
        }
      />
    </ImportLayout>
  );
}
