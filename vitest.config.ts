import { defineConfig } from 'vitest/config';

const ROOTS = '{packages,functions,dev}';
const EMULATOR_TESTS = `${ROOTS}/**/*.emulator.test.ts`;

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: [`${ROOTS}/**/*.test.ts`],
          exclude: [EMULATOR_TESTS, '**/node_modules/**'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: [EMULATOR_TESTS],
          globalSetup: 'dev/emulators/globalSetup.ts',
          testTimeout: 180_000,
          hookTimeout: 180_000,
        },
      },
    ],
  },
});
