import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';

import {DeletedPanel} from '@/components/DeletedPanel';
import {ErrorPanel} from '@/components/ErrorPanel';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';

import {FormSkeleton} from './FormSkeleton';

interface EditorFallbackProps {
  heading: string;
  /** What `query` reads, as the user calls it. */
  recordName: 'map' | 'marker';
  query: UseQueryResult<unknown>;
}

/** The loading, error and deleted states. */
export function EditorFallback({
  heading,
  recordName,
  query,
}: EditorFallbackProps) {
  const navigation = useNavigation();

  function renderState() {
    if (query.isError) {
      return (
        <ErrorPanel
          title={`Couldn’t load this ${recordName}`}
          onRetry={query.refetch}
        />
      );
    }
    if (query.data === null) {
      return (
        <DeletedPanel
          title={`This ${recordName} was deleted`}
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      );
    }
    return <FormSkeleton />;
  }

  return (
    <Screen>
      <TopBar
        dismissKind="close"
        title={heading}
        onDismiss={navigation.goBack}
      />
      {renderState()}
    </Screen>
  );
}
