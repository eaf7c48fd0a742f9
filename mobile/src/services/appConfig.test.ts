import createConfig from '../../app.config';

const ENVIRONMENT = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
};

function evaluateConfig(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...environment });
  return createConfig({
    config: { name: 'Yukgak' },
    projectRoot: '',
    staticConfigPath: null,
    packageJsonPath: null,
  });
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('the build embeds the Firebase settings', () => {
  expect(evaluateConfig(ENVIRONMENT).extra?.firebase).toEqual({
    apiKey: 'key',
    projectId: 'project',
    appId: 'app',
  });
});

test('the build fails with the name of each missing or blank setting', () => {
  expect(() => evaluateConfig({ FIREBASE_API_KEY: ' ', FIREBASE_PROJECT_ID: 'project' })).toThrow(
    'Missing configuration: FIREBASE_API_KEY, FIREBASE_APP_ID.',
  );
});
