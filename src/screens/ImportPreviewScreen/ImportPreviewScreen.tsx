import {useEffect, useState} from 'react';

import {deleteStagedDocument} from '@/features/import/importFiles';
import type {ColumnPreview, ParseOptions} from '@/features/import/parsing';
import {useDestinationMaps, useImportSource} from '@/hooks/importPreview';
import {getFileName} from '@/models/filePath';
import type {RouteProps} from '@/routes/routes';
import {useServices} from '@/services/ServicesContext';

import {ColumnChooser} from './ColumnChooser';
import {ImportPreview} from './ImportPreview';
import {
  ReadErrorState,
  ReadingState,
  RefusedState,
  WrongEncodingState,
} from './components/FileStates';

export function ImportPreviewScreen({
  navigation,
  route,
}: RouteProps<'ImportPreview'>) {
  const {documentPath} = route.params;
  const {files} = useServices();
  const [options, setOptions] = useState<ParseOptions>({});
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const sourceQuery = useImportSource(documentPath, options);
  const mapsQuery = useDestinationMaps();
  const source = sourceQuery.data;
  const failedQuery = [sourceQuery, mapsQuery].find(
    query => query.isLoadingError,
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        deleteStagedDocument(files, documentPath),
      ),
    [navigation, files, documentPath],
  );

  function selectEncoding(encoding: string | undefined) {
    setOptions({...options, encoding});
  }

  function renderColumnChooser(columnPreview: ColumnPreview) {
    return (
      <ColumnChooser
        columnPreview={columnPreview}
        encoding={options.encoding}
        onSelectEncoding={selectEncoding}
        onConfirm={columnChoice => {
          setOptions({...options, columnChoice});
          setIsEditingColumns(false);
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
    return <ReadingState fileName={getFileName(documentPath)} />;
  }
  if (source.kind !== 'contents' && source.kind !== 'ambiguousColumns') {
    return options.encoding === undefined ? (
      <RefusedState failure={source} />
    ) : (
      <WrongEncodingState onReset={() => selectEncoding(undefined)} />
    );
  }
  if (source.kind === 'ambiguousColumns') {
    return renderColumnChooser(source);
  }
  if (isEditingColumns && source.columnPreview !== undefined) {
    return renderColumnChooser(source.columnPreview);
  }
  return (
    <ImportPreview
      documentPath={documentPath}
      contents={source}
      currentMaps={mapsQuery.data}
      encoding={options.encoding}
      onSelectEncoding={selectEncoding}
      onChangeColumns={
        source.columnPreview && (() => setIsEditingColumns(true))
      }
    />
  );
}
