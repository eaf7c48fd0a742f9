import { initializeApp, type App } from 'firebase-admin/app';

/** Uses Application Default Credentials, or the emulator that `FIRESTORE_EMULATOR_HOST` names. */
export function connectToProject(projectId: string): App {
  return initializeApp({ projectId });
}
