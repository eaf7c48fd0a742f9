import { createRequire } from 'node:module';
import type * as English from '@yukgak/mobile/src/i18n/enResources';
import type * as Korean from '@yukgak/mobile/src/i18n/koResources';

// The app's workspace is CommonJS, whose named exports an ES module cannot import.
const loadModule = createRequire(import.meta.url);

export const { enResources }: typeof English = loadModule('../../mobile/src/i18n/enResources');
export const { koResources }: typeof Korean = loadModule('../../mobile/src/i18n/koResources');
