import type {ApiClient} from '@/api/createApiClient';
import type {Notebook} from '@/features/notebook/notebook';
import {useNotebook} from '@/hooks/DatabaseProvider';
import {useApiClient} from '@/hooks/useApiClient';
import type {Services} from '@/services/Services';
import {useServices} from '@/services/ServicesContext';

export function useBackupDependencies(): Services & {
  api: ApiClient;
  notebook: Notebook;
} {
  return {...useServices(), api: useApiClient(), notebook: useNotebook()};
}
