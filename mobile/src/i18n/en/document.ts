export const document = {
  openExternally: 'Open in browser',
  openFailed: 'Couldn’t open your browser.',
  previousPage: 'Previous page',
  loading: 'Loading the document',
  errorTitle: 'Couldn’t load the document',
  unsupportedLink: { title: 'This link can’t be opened', message: 'Yukgak opens only web pages.' },
};
