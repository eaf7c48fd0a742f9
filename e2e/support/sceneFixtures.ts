import path from 'node:path';
import { BUILD_DIRECTORY } from '@yukgak/dev/paths';
import { SCHEMA_VERSION } from '@yukgak/domain/documents/stored';
import { findAccessibilityViolations } from './accessibility';
import { expect, test as base } from './fixtures';

export interface SceneOptions {
  textSize: 'S' | 'M' | 'L';
}

interface SceneFixtures {
  /** Saves the screen as build/screenshots/<variant>/<name>.png and checks its accessibility. */
  captureScene(name: string): Promise<void>;
}

/** The longest transition, with margin. */
const SETTLE_DURATION = 400;

export const test = base.extend<SceneOptions & SceneFixtures>({
  textSize: ['M', { option: true }],
  storageState: async ({ baseURL, textSize }, provide) => {
    // redux-persist stores each field as JSON inside a JSON object.
    const fields = {
      textSize: JSON.stringify(textSize),
      _persist: JSON.stringify({ version: SCHEMA_VERSION, rehydrated: true }),
    };
    const localStorage = [{ name: 'persist:preferences', value: JSON.stringify(fields) }];
    await provide({ cookies: [], origins: [{ origin: String(baseURL), localStorage }] });
  },
  captureScene: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForTimeout(SETTLE_DURATION);
      await page.screenshot({
        path: path.join(BUILD_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      });
      expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
    });
  },
});
