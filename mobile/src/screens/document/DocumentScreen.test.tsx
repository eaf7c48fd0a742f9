import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderScreen } from '../../testing/renderApp';

const DOCUMENT_URL = 'https://filings.example/001';
const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

function renderDocument(url = DOCUMENT_URL) {
  return renderScreen('Document', { params: { url, title: 'Quarterly report' } });
}

function fireViewerEvent(eventName: string, ...data: unknown[]): void {
  fireEvent(screen.getByTestId('document-viewer'), eventName, ...data);
}

beforeEach(() => openUrl.mockClear());

test('shows progress until the page has loaded', async () => {
  await renderDocument();

  fireViewerEvent('progress', 0.4);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  fireViewerEvent('progress', 1);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('loads the page again on Retry after a failure', async () => {
  await renderDocument();
  fireViewerEvent('error');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText(DOCUMENT_URL)).toBeOnTheScreen();
});

test('returns to the previous page after a link was followed', async () => {
  await renderDocument();
  fireViewerEvent('historyChange', true);

  fireEvent.press(screen.getByRole('button', { name: 'Previous page' }));

  expect(screen.queryByRole('button', { name: 'Previous page' })).toBeNull();
});

test('opens the page in the system browser', async () => {
  await renderDocument();

  fireEvent.press(screen.getByRole('button', { name: 'Open in browser' }));

  expect(openUrl).toHaveBeenCalledWith(DOCUMENT_URL);
});

test.each(['javascript:alert(1)', 'file:///document.html', 'tel:0000'])(
  'refuses to open %s',
  async (url) => {
    await renderDocument(url);

    expect(screen.getByText('This link can’t be opened')).toBeOnTheScreen();
    expect(screen.queryByTestId('document-viewer')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Open in browser' })).toBeNull();
  },
);

test('does not hand a new window with another scheme to the system', async () => {
  await renderDocument();

  fireViewerEvent('openWindow', 'intent://example');

  expect(openUrl).not.toHaveBeenCalled();
});
