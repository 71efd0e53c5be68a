import { MARCH_INCIDENTS } from '../bench/app/town';
import { reportAsNeighbour } from '../demo/neighbours';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('in a march, the smallest screen at 200% text in French shows the fight and the way out', async ({
  town,
}) => {
  for (const { place, category } of MARCH_INCIDENTS)
    await reportAsNeighbour(town.server.url, place, category);
  const phone = await town.phone({ viewport: { width: 320, height: 568 }, fontPx: 32, locale: 'fr-FR' });
  const { page, words, button, text } = phone;
  for (const part of [text(words.area.fightHere), text(/^Sortie/)])
    await expect(part).toBeInViewport({ ratio: 1 });
  await expect(page.locator('.way-out')).toBeVisible();
  await inspect(page, 'march');

  await page.getByTestId('status-card').click();
  await inspect(page, 'march-list');
  await page.getByTestId('sheet').getByRole('button', { name: words.area.fightHere }).click();
  await expect(text(words.area.eventTitle)).toBeVisible();
  await inspect(page, 'march-areas');
  await button(words.common.close).press('Enter');
  await button(words.common.close).press('Enter');
  await button(words.legend.title).press('Enter');
  await expect(text(words.legend.wayOutDetail)).toBeVisible();
  await inspect(page, 'legend');
});
