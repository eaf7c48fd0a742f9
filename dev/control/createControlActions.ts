import { getKoreanDate, type IsoDate } from '@yukgak/domain/dates';
import type { PushMessage } from '@yukgak/domain/documents/users';
import { getEntitlementReference } from '@yukgak/functions/billing/entitlements';
import { grantPro } from '@yukgak/functions/billing/grantPro';
import type { PushSender } from '@yukgak/functions/dependencies';
import { updateAccessWindows } from '@yukgak/functions/publish/updateAccessWindows';
import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { getMorningClockOffset, type DevMarket } from '../seed/devMarket';
import type { ControlActionName, ControlActions, DevSession } from './protocol';
import { publishNextDay } from './publishNextDay';

const GRANT_DAY_COUNT = 30;

export type ControlHandlers = {
  [TName in ControlActionName]: (
    request: ControlActions[TName]['request'],
  ) => Promise<ControlActions[TName]['response']>;
};

export function createControlActions(firestore: Firestore, market: DevMarket): ControlHandlers {
  let session: DevSession = market.session;
  let publishedDate: IsoDate = market.seedDate;
  const messagesByToken = new Map<string, PushMessage[]>();

  const clock = (): number => Date.now() + session.clockOffset;
  const pushSender: PushSender = {
    async sendMessage(token, message) {
      messagesByToken.set(token, [...(messagesByToken.get(token) ?? []), message]);
      return 'sent';
    },
  };

  // The app reads the shifted clock and the rules read the real one, so a time must satisfy both.
  const getLaterTime = (): number => Math.max(Date.now(), clock());
  const getEarlierTime = (): number => Math.min(Date.now(), clock());

  return {
    getSession: async () => session,

    async grantPro({ uid }) {
      await grantPro({ firestore, clock: getLaterTime }, uid, GRANT_DAY_COUNT);
      return null;
    },

    async expirePro({ uid }) {
      const expiresAt = Timestamp.fromMillis(getEarlierTime());
      await getEntitlementReference(firestore, uid).set({ expiresAt }, { merge: true });
      return null;
    },

    async ageWatchlist({ uid, dayCount }) {
      const { docs } = await firestore.collection(`users/${uid}/watch`).get();
      await Promise.all(
        docs.map((item) => {
          const addedAt =
            Math.min(item.get('addedAt').toMillis(), clock()) - dayCount * millisecondsInDay;
          return item.ref.update({ addedAt: Timestamp.fromMillis(addedAt) });
        }),
      );
      return null;
    },

    async publishNextDay() {
      publishedDate = await publishNextDay(
        { firestore, pushSender, clock },
        market.source,
        publishedDate,
      );
      session = { ...session, clockOffset: getMorningClockOffset(publishedDate) };
      await updateAccessWindows(firestore, getKoreanDate(clock()));
      return session;
    },

    async takePushMessages({ token }) {
      const messages = messagesByToken.get(token) ?? [];
      messagesByToken.delete(token);
      return messages;
    },
  };
}
