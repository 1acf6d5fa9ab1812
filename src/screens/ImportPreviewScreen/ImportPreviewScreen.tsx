import {useEffect, useState} from 'react';

import {
  deleteStagedDocument,
  getDocumentName,
} from '@/features/import/importFiles';
import type {ColumnChoice} from '@/features/import/parsing';
import {useDestinationMaps, useImportSource} from '@/hooks/importPreview';
import type {RouteProps} from '@/routes/routes';
import {useServices} from '@/services/ServicesContext';

import {ColumnChooser} from './ColumnChooser';
import {ImportPreview} from './ImportPreview';
import {
  ReadErrorState,
  ReadingState,
  RefusedState,
} from './components/FileStates';

export function ImportPreviewScreen({
  navigation,
  route,
}: RouteProps<'ImportPreview'>) {
  const {documentPath} = route.params;
  const {files} = useServices();
  const [columnChoice, setColumnChoice] = useState<ColumnChoice>();
  const [isChoosingColumns, setIsChoosingColumns] = useState(true);
  const {data: detectedSource} = useImportSource(documentPath);
  const sourceQuery = useImportSource(documentPath, columnChoice);
  const mapsQuery = useDestinationMaps();
  const source = sourceQuery.data;
  const failedQuery = [sourceQuery, mapsQuery].find(
    query => query.isLoadingError,
  );
  const needsColumns = detectedSource?.kind === 'ambiguousColumns';

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        deleteStagedDocument(files, documentPath),
      ),
    [navigation, files, documentPath],
  );

  if (needsColumns && isChoosingColumns) {
    return (
      <ColumnChooser
        previewRows={detectedSource.previewRows}
        initialChoice={columnChoice ?? detectedSource.suggestedChoice}
        onConfirm={choice => {
          setColumnChoice(choice);
          setIsChoosingColumns(false);
        }}
      />
    );
  }
  if (failedQuery !== undefined) {
    return (
      <ReadErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />
    );
  }
  if (source === undefined || mapsQuery.data === undefined) {
    return <ReadingState fileName={getDocumentName(documentPath)} />;
  }
  if (source.kind !== 'contents') {
    return <RefusedState failure={source} />;
  }
  return (
    <ImportPreview
      documentPath={documentPath}
      contents={source}
      currentMaps={mapsQuery.data}
      onChangeColumns={
        needsColumns ? () => setIsChoosingColumns(true) : undefined
      }
    />
  );
}
