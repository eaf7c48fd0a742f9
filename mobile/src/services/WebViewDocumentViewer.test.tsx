import { render, screen } from '@testing-library/react-native';

import { WebViewDocumentViewer } from './WebViewDocumentViewer';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

test.each([
  ['https://filings.example/page', true],
  ['about:blank', true],
  ['intent://example', false],
  ['file:///document.html', false],
])('a navigation to %s is allowed: %s', (url, expected) => {
  const callbacks = {
    onProgress: jest.fn(),
    onError: jest.fn(),
    onHistoryChange: jest.fn(),
    onOpenWindow: jest.fn(),
  };
  render(<WebViewDocumentViewer ref={null} url="https://filings.example" {...callbacks} />);

  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});
