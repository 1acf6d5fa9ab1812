import {StackActions, useNavigation} from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import {View} from 'react-native';

import {IconDisc} from '@/components/IconDisc';
import {Spinner} from '@/components/Spinner';
import {StatusPanel} from '@/components/StatusPanel';
import type {SourceFailure} from '@/features/import/importSource';
import {usePickImportFile} from '@/hooks/importDocuments';
import {getWriteErrorMessage} from '@/models/writeErrorMessage';

import {describeFailure} from '../fileMessages';
import {ImportLayout} from './ImportLayout';

export function ReadingState({fileName}: {fileName: string}) {
  return (
    <ImportLayout>
      <StatusPanel
        illustration={
          <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-accentSoft">
            <Spinner />
          </View>
        }
        title="Reading your file…"
        message={fileName}
      />
    </ImportLayout>
  );
}

interface ReadErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ReadErrorState({error, onRetry}: ReadErrorStateProps) {
  return (
    <ImportLayout>
      <StatusPanel
        illustration={<IconDisc glyph={CircleAlert} tone="error" />}
        title="Couldn’t prepare the import"
        message={getWriteErrorMessage(error)}
        action={{label: 'Try again', onPress: onRetry}}
      />
    </ImportLayout>
  );
}

export function WrongEncodingState({onReset}: {onReset: () => void}) {
  return (
    <ImportLayout>
      <StatusPanel
        illustration={<IconDisc glyph={FileX} tone="warning" />}
        title="That language doesn’t fit"
        message="Pinfolio can’t read the file that way."
        action={{label: 'Use Automatic', onPress: onReset}}
      />
    </ImportLayout>
  );
}

export function RefusedState({failure}: {failure: SourceFailure}) {
  const navigation = useNavigation();
  const pickAnotherFile = usePickImportFile('replace');

  function openSettings() {
    const isAboveSettings =
      navigation.getState()?.routes.at(-2)?.name === 'Settings';
    navigation.dispatch(
      isAboveSettings ? StackActions.pop() : StackActions.replace('Settings'),
    );
  }

  return (
    <ImportLayout>
      {failure.kind === 'backup' ? (
        <StatusPanel
          {...describeFailure(failure)}
          illustration={<IconDisc glyph={ArchiveRestore} />}
          action={{label: 'Go to Settings', onPress: openSettings}}
        />
      ) : (
        <StatusPanel
          {...describeFailure(failure)}
          illustration={<IconDisc glyph={FileX} tone="warning" />}
          action={{label: 'Choose another file', onPress: pickAnotherFile}}
        />
      )}
    </ImportLayout>
  );
}
