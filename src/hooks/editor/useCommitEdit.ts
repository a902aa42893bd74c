import { commitEdit } from '@/actions/editor/changeEdit';
import type { EditChange } from '@/models/editor/edit';

import { useServices } from '../useServices';

/** Returns `commitEdit`, bound to the app's services. */
export const useCommitEdit = (): ((
  change: EditChange,
  mergeKey?: string,
) => void) => {
  const services = useServices();
  return (change, mergeKey) => void commitEdit(services, change, mergeKey);
};
