import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderScreen } from '../../testing/renderApp';

const SHEET_TRANSITION_MS = 600;

async function pressControl(label: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(SHEET_TRANSITION_MS);
}

describe('Settings', () => {
  test('text size L scales type by 1.15', async () => {
    await renderScreen('Settings');
    await pressControl('Large text');
    expect(screen.getByText('Version')).toHaveStyle({ fontSize: 14 * 1.15 });
  });

  test('the appearance overrides the system', async () => {
    await renderScreen('Settings', { preferences: { appearance: 'light' } });
    await pressControl('Dark');
    expect(screen.getByText('Version')).toHaveStyle({ color: '#f0f3f8' });
  });

  test('the alert row tells a guest how to get alerts', async () => {
    await renderScreen('Settings');
    await pressControl('Score alerts');
    expect(screen.getByText('Sign in, then tap the bell on any stock.')).toBeOnTheScreen();
  });

  test('the language changes at once', async () => {
    await renderScreen('Settings');
    await pressControl('한국어');
    expect(screen.getByText('글자 크기')).toBeOnTheScreen();
  });

  test('a choice survives a relaunch', async () => {
    const { storage } = await renderScreen('Settings');
    await pressControl('Western');
    screen.unmount();
    await renderScreen('Settings', { storage });
    expect(screen.getByLabelText('Western')).toBeChecked();
  });

  test.each([
    ['Data sources', 'Korea Exchange (KRX)'],
    ['Disclaimer', 'No return is guaranteed'],
    ['How scores are made', 'Six parts, one score'],
  ])('opens %s', async (label, expectedText) => {
    await renderScreen('Settings');
    await pressControl(label);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Licences', () => {
  test("a package opens its licence's text", async () => {
    await renderScreen('Licenses');
    await pressControl(/^@reduxjs\/toolkit/);
    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });

  test('the sheet closes and opens again', async () => {
    await renderScreen('Licenses');
    await pressControl(/^@reduxjs\/toolkit/);
    await pressControl('Close');
    expect(screen.queryByText(/Permission is hereby granted/)).toBeNull();
    await pressControl(/^@reduxjs\/toolkit/);
    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});

describe('Methodology', () => {
  test('lists the six parts with their weights', async () => {
    await renderScreen('Methodology');
    expect(
      screen.getAllByLabelText(/% of the score$/).map((part) => part.props.accessibilityLabel),
    ).toEqual([
      'Consensus, 20% of the score',
      'Quarterly acceleration, 15% of the score',
      'Valuation gap, 20% of the score',
      'Earnings surprise, 15% of the score',
      'Financial soundness, 15% of the score',
      'Price attractiveness, 15% of the score',
    ]);
  });

  test("a part expands to its metrics' weights and comparison groups", async () => {
    await renderScreen('Methodology');
    await pressControl(/^Valuation gap/);
    expect(screen.getAllByText('35% of this part · Against its industry')).toHaveLength(2);
  });
});
