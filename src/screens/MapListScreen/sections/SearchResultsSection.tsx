import {ErrorPanel} from '@/components/ErrorPanel';
import {ListRowsSkeleton} from '@/components/ListRowsSkeleton';
import {NoMatchPanel} from '@/components/NoMatchPanel';
import {useBackButton} from '@/components/useBackButton';
import {useNotebookSearch} from '@/hooks/search';

import {SearchResultList} from '../components/SearchResultList';

interface SearchResultsSectionProps {
  searchText: string;
  onClearSearch: () => void;
  onOpenMap: (mapId: string) => void;
}

export function SearchResultsSection({
  searchText,
  onClearSearch,
  onOpenMap,
}: SearchResultsSectionProps) {
  const {
    data: results,
    isPending,
    isError,
    refetch,
  } = useNotebookSearch(searchText);
  useBackButton(onClearSearch);

  if (isPending) {
    return <ListRowsSkeleton />;
  }
  if (isError) {
    return <ErrorPanel title="Couldn’t search your maps" onRetry={refetch} />;
  }
  if (results.mapBooks.length === 0 && results.markers.length === 0) {
    return (
      <NoMatchPanel
        title={`Nothing matches “${results.searchText.trim()}”`}
        message="Search looks in map names, and in markers’ titles, notes and tags."
        onClearSearch={onClearSearch}
      />
    );
  }
  return <SearchResultList results={results} onOpenMap={onOpenMap} />;
}
