import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';

import {deleteImportFiles, stageDocument} from '@/features/import/importFiles';
import type {IncomingDocument, LocalDocument} from '@/services/DocumentService';
import {useServices} from '@/services/ServicesContext';

import {useIsLocked} from './useIsLocked';
import {useShowToast} from './useShowToast';
import {useSingleFlight} from './useSingleFlight';

const OPEN_FAILURE_MESSAGE =
  'Couldn’t open that file. Save it to your phone and try again.';

/** A push keeps an open editor, or another preview, mounted beneath. */
type StackActionName = 'push' | 'replace';

/** Returns the function that shows the document picker, and then the import preview. */
export function usePickImportFile(
  actionName: StackActionName = 'push',
): () => Promise<void> {
  const {documents} = useServices();
  const openPreview = useOpenImportPreview(actionName);
  const showToast = useShowToast();

  return useSingleFlight(async () => {
    try {
      const document = await documents.pickDocument();
      if (document !== null) {
        await openPreview(document);
      }
    } catch {
      showToast(OPEN_FAILURE_MESSAGE);
    }
  });
}

/** Opens the import preview for each "Open with Pinfolio". Call it once, inside the NavigationContainer. */
export function useIncomingDocuments(): void {
  const {documents, files} = useServices();
  const isLocked = useIsLocked();
  const openPreview = useOpenImportPreview('push');
  const showToast = useShowToast();
  const [isCleanupDone, setIsCleanupDone] = useState(false);

  const handleDocument = useEffectEvent((incoming: IncomingDocument) => {
    if (incoming.status === 'received') {
      openPreview(incoming.document).catch(() =>
        showToast(OPEN_FAILURE_MESSAGE),
      );
    } else {
      showToast(OPEN_FAILURE_MESSAGE);
    }
  });

  useEffect(() => {
    deleteImportFiles(files).then(() => setIsCleanupDone(true));
  }, [files]);

  // The service queues documents while nothing is subscribed.
  useEffect(() => {
    if (isCleanupDone && !isLocked) {
      return documents.subscribeToIncomingDocuments(incoming =>
        handleDocument(incoming),
      );
    }
  }, [documents, isCleanupDone, isLocked]);
}

function useOpenImportPreview(
  actionName: StackActionName,
): (document: LocalDocument) => Promise<void> {
  const {files} = useServices();
  const navigation = useNavigation();

  return async document => {
    const documentPath = await stageDocument(files, document);
    Keyboard.dismiss();
    navigation.dispatch(
      StackActions[actionName]('ImportPreview', {documentPath}),
    );
  };
}
