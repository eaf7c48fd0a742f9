import { fireEvent, screen } from '@testing-library/react-native';
import { buildScreenerRow } from '@yukgak/domain/testing/buildScreenerRow';

import { buildScreener, buildStockDocument } from './documents';
import { TEST_PASSWORD, TEST_USER } from './fakeAuth';
import { advanceTime, renderScreen } from './renderApp';
import type { RenderOptions } from './renderApp';
import { USER_PATH } from './userDocuments';

export const CODE = '000001';
export const WATCH_PATH = `${USER_PATH}/watch/${CODE}`;
export const ALERT_PATH = `${USER_PATH}/alerts/${CODE}`;
export const PUBLIC_DOCUMENTS = {
  [`stocks/${CODE}`]: buildStockDocument(),
  'screeners/KR': buildScreener([buildScreenerRow({ total: 80 })]),
};

export function renderStock({ documents, ...options }: RenderOptions = {}): ReturnType<
  typeof renderScreen
> {
  return renderScreen('StockDetail', {
    params: { code: CODE },
    documents: { ...PUBLIC_DOCUMENTS, ...documents },
    ...options,
  });
}

export async function submitCredentials(
  email = TEST_USER.email,
  password = TEST_PASSWORD,
): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(500);
}
