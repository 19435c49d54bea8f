import { commitWrites } from '../firebase/commitWrites';
import { getWriteRef } from '../firebase/documents';

export function deleteProject(projectId: string): Promise<void> {
  return commitWrites((transaction) => transaction.delete(getWriteRef('projects', projectId)));
}
