const REQUIRED_VARIABLES = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'];

/**
 * Adds the deployment's settings to app.json. `src/services/appConfig.ts` reads them at run time.
 * @param {import('expo/config').ConfigContext} context
 * @returns {Partial<import('expo/config').ExpoConfig>}
 */
module.exports = function createConfig({ config }) {
  const { env } = process;
  const missingVariables = REQUIRED_VARIABLES.filter((name) => !env[name]?.trim());
  if (missingVariables.length > 0) {
    throw new Error(
      `Missing configuration: ${missingVariables.join(', ')}. Set each in the environment or in mobile/.env.`,
    );
  }

  return {
    ...config,
    extra: {
      firebase: {
        apiKey: env.FIREBASE_API_KEY,
        projectId: env.FIREBASE_PROJECT_ID,
        appId: env.FIREBASE_APP_ID,
      },
      googleClientIds: { ios: env.GOOGLE_IOS_CLIENT_ID, android: env.GOOGLE_ANDROID_CLIENT_ID },
    },
  };
};
