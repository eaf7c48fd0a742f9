import { getTier } from '@yukgak/domain/limits';
import type { Entitlement, Tier } from '@yukgak/domain/limits';

import type { Plan } from '../services/billing/billingService';
import { api, createQueryFn } from './api';
import { selectEntitlement } from './sessionSlice';
import type { AppThunk } from './store';

export const billingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPlans: build.query<Plan[], void>({
      queryFn: createQueryFn((_, { billing }) => billing.getPlans()),
    }),
    /** Schedules the reads for one uid. The result reaches the session through `billing.onChange`. */
    getEntitlement: build.query<Entitlement, string>({
      queryFn: createQueryFn((_uid, { billing }) => billing.getEntitlement()),
    }),
  }),
});

/** Waits for the entitlement, which is still unknown just after a sign-in. */
export function loadTier(uid: string): AppThunk<Promise<Tier>> {
  return async (dispatch, getState, { clock }) => {
    await dispatch(
      billingApi.endpoints.getEntitlement.initiate(uid, { subscribe: false }),
    ).unwrap();
    return getTier(selectEntitlement(getState()), clock.getTime());
  };
}
