import Constants from 'expo-constants';

interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  /** Google sign-in is offered only on a platform that has one. */
  googleClientIds: { ios?: string; android?: string };
}

/** The values that app.config.js checked and embedded at build time. */
export function getAppConfig(): AppConfig {
  const extra = Constants.expoConfig?.extra;
  if (!extra?.firebase) throw new Error('expoConfig.extra.firebase is missing from this build');
  return extra as AppConfig;
}
