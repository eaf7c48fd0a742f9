import type { AppOptions } from 'firebase-admin/app';

/** Without `serviceAccountId`, the Admin SDK asks the cloud metadata server for one. */
export function getAdminOptions(projectId: string): AppOptions {
  return { projectId, serviceAccountId: `dev@${projectId}.example` };
}
