import { mapValues } from 'es-toolkit';
import type { SourceCredentials } from '../sourceSettings';

/** The names of the Functions secrets. */
const VARIABLE_NAMES: SourceCredentials = {
  krxKey: 'KRX_API_KEY',
  openDartKey: 'OPENDART_API_KEY',
  ecosKey: 'ECOS_API_KEY',
  secContact: 'SEC_CONTACT',
};

export function readCredentials(environment: NodeJS.ProcessEnv): SourceCredentials {
  const missingNames = Object.values(VARIABLE_NAMES).filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(
      `Set ${missingNames.join(', ')} in the environment, or pass --recorded <directory>.`,
    );
  }
  return mapValues(VARIABLE_NAMES, (name) => environment[name] ?? '');
}
