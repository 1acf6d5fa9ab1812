import {useRef, useState} from 'react';

import {translateStorageError} from '@/models/errors';
import type {Progress, ProgressControls} from '@/models/progress';

export type TaskState<Result> =
  | {status: 'idle'}
  | {status: 'running'; progress: Progress | null}
  | {status: 'succeeded'; result: Result}
  | {status: 'failed'; error: unknown};

export interface CancellableTask<Result> {
  state: TaskState<Result>;
  /** Has no effect while a task is running. */
  startTask: (
    task: (controls: ProgressControls) => Promise<Result>,
  ) => Promise<void>;
  /** The state returns to idle once the task has stopped. */
  cancelTask: () => void;
}

export function useCancellableTask<Result>(): CancellableTask<Result> {
  const [state, setState] = useState<TaskState<Result>>({status: 'idle'});
  const controllerRef = useRef<AbortController | null>(null);

  return {
    state,
    async startTask(task) {
      if (controllerRef.current !== null) {
        return;
      }
      controllerRef.current = new AbortController();
      const {signal} = controllerRef.current;
      const onProgress = (progress: Progress | null) =>
        setState({status: 'running', progress});
      onProgress(null);
      try {
        setState({
          status: 'succeeded',
          result: await task({signal, onProgress}),
        });
      } catch (error) {
        setState(
          signal.aborted
            ? {status: 'idle'}
            : {status: 'failed', error: translateStorageError(error)},
        );
      } finally {
        controllerRef.current = null;
      }
    },
    cancelTask: () => controllerRef.current?.abort(),
  };
}
