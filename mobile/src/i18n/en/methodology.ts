export const methodology = {
  title: 'How scores are made',
  headline: 'Six parts, one score',
  introduction:
    'Every trading day, each stock gets a score from 0 to 100. It ranks published facts against those of other stocks. It is not a forecast.',
  stepsTitle: 'From facts to a score',
  steps: {
    pool: {
      title: 'Choose {{poolSize}} stocks to rank',
      body: 'They are the large companies and those that analysts cover. The score plays no role in the choice. Other stocks are scored against these {{poolSize}}, without a rank.',
    },
    metrics: {
      title: 'Measure {{metricCount}} facts',
      body: 'Each becomes a percentile: 90 means better than nine stocks in ten. Only what was public on that day is used.',
    },
    parts: {
      title: 'Combine them into six parts',
      body: 'Each part is again a percentile from 0 to 100. A fact or a part with no data counts as a neutral {{neutralPart}}, never as 0.',
    },
    total: {
      title: 'Weight the parts and add them up',
      body: 'The rounded sum is the score, and the top {{cardCount}} appear on Home. Ties go to the sounder company. Scores bunch near 50, so look at the rank too.',
    },
  },
  partsTitle: 'The six parts',
  partsNote: 'Share of the score',
  partLabel: '{{name}}, {{weight}}% of the score',
  partQuestions: {
    consensus: 'Are analysts raising their estimates?',
    qAccel: 'Is growth speeding up?',
    valueGap: 'Is it cheap for its industry?',
    surprise: 'Did the last quarter beat expectations?',
    soundness: 'Are the finances solid?',
    priceAppeal: 'Is the price calm and not run up?',
  },
  metricWeight: '{{weight}}% of this part',
  metrics: {
    profitRevision4w: 'How far the operating profit estimate for the coming year moved in 4 weeks.',
    profitRevision12w: 'The same change over 12 weeks.',
    targetRevision4w: 'How far analysts’ average target price moved in 4 weeks.',
    profitAcceleration:
      'Whether this quarter’s profit gain on the year beat last quarter’s, for the company’s size.',
    revenueAcceleration: 'This quarter’s revenue growth less last quarter’s.',
    revenueGrowth: 'The latest quarter’s revenue against the same quarter a year ago.',
    forwardEarningsYield:
      'Price against the coming year’s estimated earnings. Lower ranks higher; a loss ranks last.',
    trailingEarningsYield:
      'Price against the last four quarters’ earnings. Lower ranks higher; a loss ranks last.',
    bookYield: 'Price against book value. Lower ranks higher.',
    profitSurprise: 'Announced profit against the last estimate before the announcement.',
    standardizedSurprise: 'The change in profit on the year, against how much it usually varies.',
    equityRatio: 'Equity as a share of total assets.',
    profitability: 'Four quarters’ net income over assets, or over equity for a financial company.',
    profitableQuarterRatio:
      'How many of the recent quarters, up to eight, made an operating profit.',
    currentRatio: 'Short-term assets against short-term debts.',
    targetUpside: 'How far the price is below analysts’ average target.',
    priceToAverage: 'The close against its average over 120 trading days.',
    volatility: 'How much the price swung from day to day over 60 trading days.',
  },
  lowerIsBetter: 'Lower ranks higher.',
  comparisonGroups: {
    pool: 'Against all ranked stocks',
    industry: 'Against its industry',
    sector: 'Financial and other companies apart',
  },
  notesTitle: 'Good to know',
  notes: {
    changes: {
      title: 'A score can move without news',
      body: 'Scores are relative, so a stock moves when others do. Each stock’s page says which part moved, and why.',
    },
    unscored: {
      title: 'Some stocks have no score',
      body: 'Preferred shares, SPACs, funds, stocks that did not trade, new listings and companies with too little data are searchable, and their page gives the reason.',
    },
    us: {
      title: 'US scores stand apart',
      body: 'US stocks are ranked only among US stocks, and without earnings estimates. Don’t compare a US score with a Korean one.',
    },
    history: {
      title: 'Past scores stay as they were',
      body: 'History starts on {{historyStartDate}}. A corrected report counts from the day it was filed. Days that were calculated later are marked on the chart.',
    },
    limits: {
      title: 'The weights are a judgement',
      body: 'They have not been tested against past returns, and a high score does not mean that the price will rise.',
    },
  },
  version: 'Method version {{version}}',
};
