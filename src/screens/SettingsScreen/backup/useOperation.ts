import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';

import type {
  BackupProgress,
  OperationControls,
} from '@/features/backup/operation';

export interface PromptControls extends OperationControls {
  /** Shows a sheet in place of the progress. Resolves on `onConfirm`, and rejects on an abort. */
  showPrompt: (
    renderPrompt: (onConfirm: () => void) => ReactNode,
  ) => Promise<void>;
}

type OperationState =
  | {status: 'running'; progress: BackupProgress}
  | {status: 'prompting'; prompt: ReactNode}
  | {status: 'failed'; progress: BackupProgress; error: unknown};

const INITIAL_PROGRESS: BackupProgress = {step: 'reading'};

/** Starts `runOperation` on mount, and aborts it on unmount. */
export function useOperation(
  runOperation: (controls: PromptControls) => Promise<void>,
): {
  state: OperationState;
  retryOperation: () => void;
} {
  const [state, setState] = useState<OperationState>({
    status: 'running',
    progress: INITIAL_PROGRESS,
  });
  const [retryCount, setRetryCount] = useState(0);

  const startOperation = useEffectEvent(async (signal: AbortSignal) => {
    let progress = INITIAL_PROGRESS;
    function onProgress(nextProgress: BackupProgress) {
      progress = nextProgress;
      setState({status: 'running', progress});
    }
    const showPrompt: PromptControls['showPrompt'] = async renderPrompt => {
      signal.throwIfAborted();
      await new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason));
        setState({status: 'prompting', prompt: renderPrompt(resolve)});
      });
      onProgress(progress);
    };

    onProgress(progress);
    try {
      await runOperation({signal, onProgress, showPrompt});
    } catch (error) {
      setState({status: 'failed', progress, error});
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    startOperation(controller.signal);
    return () => controller.abort();
  }, [retryCount]);

  return {state, retryOperation: () => setRetryCount(retryCount + 1)};
}
