export const settings = {
  display: 'Display',
  textSize: { label: 'Text size', S: 'Small text', M: 'Medium text', L: 'Large text' },
  colorMode: {
    label: 'Colour convention',
    kr: 'Korean',
    west: 'Western',
    up: { kr: 'Red up', west: 'Green up' },
    down: { kr: 'Blue down', west: 'Red down' },
  },
  appearance: { label: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  language: { label: 'Language', system: 'System', ko: '한국어', en: 'English' },
  about: 'About',
  version: 'Version',
  dataSources: {
    title: 'Data sources',
    introduction: 'Yukgak uses public sources only. Prices are closing prices, not live quotes.',
    korea: {
      exchange: {
        name: 'Korea Exchange (KRX)',
        use: 'Listings, closing prices, market caps and the KOSPI',
      },
      filings: {
        name: 'DART, Financial Supervisory Service',
        use: 'Financial statements and filings',
      },
      portal: {
        name: 'Naver Finance and FnGuide',
        use: 'Analyst estimates, industries, investor flow and news headlines',
      },
      centralBank: {
        name: 'ECOS, Bank of Korea',
        use: 'Interest rates, the exchange rate and news sentiment',
      },
    },
    us: {
      filings: {
        name: 'EDGAR, US Securities and Exchange Commission',
        use: 'Financial statements and filings',
      },
      portal: {
        name: 'Naver Finance',
        use: 'Closing prices, target prices, popularity and news headlines',
      },
    },
    scheduleTitle: 'When data arrives',
    schedule:
      'Korean scores arrive on the next trading morning, before the market opens. US scores follow the US close. Filings are collected every hour. A source can be late or correct its figures, so check the original filing before you rely on a number.',
  },
  disclaimer: {
    title: 'Disclaimer',
    sections: {
      reference: {
        title: 'For reference only',
        body: 'All information in Yukgak is for reference only. It is not investment advice, and it does not recommend buying or selling any security.',
      },
      returns: {
        title: 'No return is guaranteed',
        body: 'A score ranks published facts against those of other stocks. It is not a forecast. A stock with a high score can fall, and you can lose the money you invest.',
      },
      accuracy: {
        title: 'Data can be late or wrong',
        body: 'Figures come from outside sources and are processed automatically. They can be delayed, incomplete or corrected later.',
      },
      responsibility: {
        title: 'The decision is yours',
        body: 'Every investment decision, and the responsibility for its result, rests with you.',
      },
    },
  },
  licenses: {
    title: 'Open-source licences',
    introduction: 'Yukgak is built with these libraries and typefaces.',
  },
};
