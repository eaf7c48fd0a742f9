import { mapValues } from 'es-toolkit';
import { createEcosProvider } from './ecos/ecosProvider';
import { createHttpClient } from './http/httpClient';
import { createKrxProvider } from './krx/krxProvider';
import { createNaverProvider } from './naver/naverProvider';
import { createNaverWorldProvider } from './naverWorld/naverWorldProvider';
import { createOpenDartProvider } from './openDart/openDartProvider';
import type { Providers } from './providers';
import { createSecProvider } from './sec/secProvider';
import type { SourceSettings } from './sourceSettings';
import { createWiseReportProvider } from './wiseReport/wiseReportProvider';

/** The rate limits hold within one result, so create it once per run. */
export function createLiveProviders(settings: SourceSettings): Providers {
  // A secret that was set from a file ends with a newline.
  const credentials = mapValues(settings.credentials, (value) => value.trim());
  const clients = mapValues(settings.connection.hosts, (_hostSettings, host) =>
    createHttpClient(host, { ...settings, credentials }),
  );
  return {
    exchange: createKrxProvider(clients.krx, credentials.krxKey),
    filings: createOpenDartProvider(clients.openDart, credentials.openDartKey),
    portal: createNaverProvider(clients),
    consensus: createWiseReportProvider(
      clients.wiseReport,
      settings.connection.hosts.wiseReport.baseUrl,
    ),
    centralBank: createEcosProvider(clients.ecos, credentials.ecosKey),
    usPortal: createNaverWorldProvider(clients),
    sec: createSecProvider(clients, credentials.secContact),
  };
}
