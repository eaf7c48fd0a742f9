import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import type { AlertPreference, InboxNotification } from '@yukgak/domain/documents/users';
import type { Language } from '@yukgak/domain/markets';

import type { Database } from '../services/database';
import type { PushPermission } from '../services/push/pushService';
import type { Services } from '../services/services';
import { api, createQueryFn } from './api';
import { buildAlertsQuery, buildNotificationsQuery } from './queries/userDocuments';
import type { UserStockKey } from './watchItems';

export const alertsApi = api
  .enhanceEndpoints({ addTagTypes: ['Alerts', 'Notifications', 'PushPermission'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getPushPermission: build.query<PushPermission, void>({
        queryFn: async (_, { extra }) => ({ data: await (extra as Services).push.getPermission() }),
        providesTags: ['PushPermission'],
      }),
      requestPushPermission: build.mutation<PushPermission, void>({
        queryFn: async (_, { extra }) => ({
          data: await (extra as Services).push.requestPermission(),
        }),
        invalidatesTags: ['PushPermission'],
      }),
      getAlerts: build.query<AlertPreference[], string>({
        queryFn: createQueryFn((uid, { database }) =>
          database.queryDocuments<AlertPreference>(buildAlertsQuery(uid)),
        ),
        providesTags: ['Alerts'],
      }),
      saveAlert: build.mutation<AlertPreference, AlertPreference>({
        queryFn: createQueryFn(async (alert, { database, push }) => {
          // Without a token of its own, this device keeps the one that another device registered.
          const saved = { ...alert, pushToken: (await push.getToken()) ?? alert.pushToken };
          await database.setDocument(`users/${alert.userId}/alerts/${alert.code}`, {
            ...addSchemaVersion(saved),
          });
          return saved;
        }),
        invalidatesTags: ['Alerts'],
      }),
      removeAlert: build.mutation<null, UserStockKey>({
        queryFn: createQueryFn(async ({ uid, code }, { database }) => {
          await database.deleteDocument(`users/${uid}/alerts/${code}`);
          return null;
        }),
        invalidatesTags: ['Alerts'],
      }),
      /** Points every alert at this device's token and language. */
      registerDevice: build.mutation<null, { uid: string; language: Language }>({
        queryFn: createQueryFn(async ({ uid, language }, { database, push }) => {
          const alerts = await database.queryDocuments<AlertPreference>(buildAlertsQuery(uid));
          // Alerts that were enabled on another device have never prompted on this one.
          const hasEnabledAlert = alerts.some(({ enabled }) => enabled);
          if (hasEnabledAlert && (await push.getPermission()) === 'undetermined')
            await push.requestPermission();

          const token = await push.getToken();
          await updateAlerts(database, alerts, (alert) => ({
            language,
            pushToken: token ?? alert.pushToken,
          }));
          return null;
        }),
        invalidatesTags: ['PushPermission'],
      }),
      unregisterDevice: build.mutation<null, { uid: string; token: string }>({
        queryFn: createQueryFn(async ({ uid, token }, { database }) => {
          const alerts = await database.queryDocuments<AlertPreference>(buildAlertsQuery(uid));
          await updateAlerts(database, alerts, ({ language, pushToken }) => ({
            language,
            pushToken: pushToken === token ? null : pushToken,
          }));
          return null;
        }),
      }),
      getNotifications: build.query<InboxNotification[], string>({
        queryFn: createQueryFn((uid, { database }) =>
          database.queryDocuments<InboxNotification>(buildNotificationsQuery(uid)),
        ),
        providesTags: ['Notifications'],
      }),
    }),
  });

type DeliveryFields = Pick<AlertPreference, 'language' | 'pushToken'>;

/** Writes only the alerts whose fields change. */
async function updateAlerts(
  database: Database,
  alerts: AlertPreference[],
  getFields: (alert: AlertPreference) => DeliveryFields,
): Promise<void> {
  await Promise.all(
    alerts.map(async (alert) => {
      const fields = getFields(alert);
      if (fields.language === alert.language && fields.pushToken === alert.pushToken) return;
      await database.updateDocument(`users/${alert.userId}/alerts/${alert.code}`, fields);
    }),
  );
}
