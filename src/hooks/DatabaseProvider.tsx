import {
  type PropsWithChildren,
  createContext,
  useContext,
  useEffect,
  useState,
} from 'react';

import {AppFailure} from '@/components/AppFailure';
import type {Database} from '@/database/database';
import {type Notebook, openNotebook} from '@/features/notebook/notebook';
import {useServices} from '@/services/ServicesContext';

type NotebookState =
  | {status: 'opening'}
  | {status: 'open'; notebook: Notebook}
  | {status: 'failed'};

const NotebookContext = createContext<Notebook | null>(null);

/** Renders `children` once the database is open and migrated. */
export function DatabaseProvider({children}: PropsWithChildren) {
  const services = useServices();
  const [state, setState] = useState<NotebookState>({status: 'opening'});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const opening = openNotebook(services).catch(error => {
      console.warn('Failed to open the database', error);
      return null;
    });
    opening.then(notebook => {
      if (isCurrent) {
        setState(notebook ? {status: 'open', notebook} : {status: 'failed'});
      }
    });
    return () => {
      isCurrent = false;
      setState({status: 'opening'});
      opening.then(notebook => notebook?.close());
    };
  }, [services, retryCount]);

  if (state.status === 'opening') {
    return null;
  }
  if (state.status === 'failed') {
    return <AppFailure onRetry={() => setRetryCount(retryCount + 1)} />;
  }
  return <NotebookContext value={state.notebook}>{children}</NotebookContext>;
}

export function useNotebook(): Notebook {
  const notebook = useContext(NotebookContext);
  if (notebook === null) {
    throw new Error('useNotebook requires a DatabaseProvider');
  }
  return notebook;
}

export function useDatabase(): Database {
  return useNotebook().database;
}
