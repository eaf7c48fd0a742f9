import { mapValues } from 'es-toolkit';
import { defineSecret } from 'firebase-functions/params';
import { createLiveProviders } from '../sources/createLiveProviders';
import { PRODUCTION_CONNECTION } from '../sources/productionConnection';
import type { Providers } from '../sources/providers';
import type { DroppedRowsListener } from '../sources/sourceSettings';

export const SOURCE_SECRETS = {
  krxKey: defineSecret('KRX_API_KEY'),
  openDartKey: defineSecret('OPENDART_API_KEY'),
  ecosKey: defineSecret('ECOS_API_KEY'),
  secContact: defineSecret('SEC_CONTACT'),
};

export function createProductionProviders(onDroppedRows: DroppedRowsListener): Providers {
  return createLiveProviders({
    credentials: mapValues(SOURCE_SECRETS, (secret) => secret.value()),
    connection: PRODUCTION_CONNECTION,
    onDroppedRows,
  });
}
