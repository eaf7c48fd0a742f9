import { CARD_COUNT } from '@yukgak/domain/parts';
import { expect, test } from '../support/fixtures';

test('1. Guest browsing: Home shows 100 cards with scores and no sign-in prompt', async ({
  page,
  backend,
  network,
  text,
}) => {
  const { cards } = await backend.readHome();
  expect(cards).toHaveLength(CARD_COUNT);
  await page.goto('/');

  // The list is virtualized: scrolling to one card mounts the next.
  for (const { name, total } of cards) {
    const card = page.locator(
      `[data-testid="score-card"][aria-label^=${JSON.stringify(`${name}, score ${total},`)}]`,
    );
    await expect(card).toContainText(String(total));
    await card.evaluate((element) => element.scrollIntoView());
  }

  await expect(page.getByText(text.account.signIn)).toHaveCount(0);
  expect(network.authRequests).toHaveLength(0);
  expect(network.firestoreRequests).toHaveLength(1);
});
