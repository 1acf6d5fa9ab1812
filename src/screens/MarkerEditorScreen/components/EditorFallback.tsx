import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {match} from 'ts-pattern';

import {ErrorPanel} from '@/components/ErrorPanel';
import {IconDisc} from '@/components/IconDisc';
import {Screen} from '@/components/Screen';
import {StatusPanel} from '@/components/StatusPanel';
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

  return (
    <Screen>
      <TopBar
        dismissKind="close"
        title={heading}
        onDismiss={navigation.goBack}
      />
      {match({isError: query.isError, isDeleted: query.data === null})
        .with({isError: true}, () => (
          <ErrorPanel
            title={`Couldn’t load this ${recordName}`}
            onRetry={query.refetch}
          />
        ))
        .with({isDeleted: true}, () => (
          <StatusPanel
            illustration={<IconDisc glyph={MapPinOff} />}
            title={`This ${recordName} was deleted`}
            message="It’s no longer on this phone, so it can’t be changed."
            action={{label: 'Go back', onPress: navigation.goBack}}
          />
        ))
        .otherwise(() => (
          <FormSkeleton />
        ))}
    </Screen>
  );
}
