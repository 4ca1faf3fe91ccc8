import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { launchApp } from '../support/browser.js';

let app;
let page;

before(async () => {
  app = await launchApp();
  page = app.page;
});
after(() => app.close());

const button = (name) => page.getByRole('button', { name, exact: true });
const shown = (text) => page.getByText(text).filter({ visible: true }).first().waitFor();

test('a starred word takes a note of 500 Avestan letters and no more, and Undo restores it', async () => {
  await page.goto('/word?id=vohu');
  await button('Bookmark').click();
  await button('Back').click();
  await page.getByLabel('Bookmarks', { exact: true }).click();
  await page.getByRole('radio', { name: 'Words' }).click();
  await button('Edit note on vohu-').click();
  await page.getByRole('textbox').fill('𐬀'.repeat(501));
  assert.equal(await button('Save').isDisabled(), true);
  await page.getByRole('textbox').fill('𐬀'.repeat(500));
  await button('Save').click();
  await button('Delete vohu-').click();
  await button('Undo').click();
  await shown('𐬀'.repeat(500));
});

test('a collection lists its words and opens one', async () => {
  await page.goto('/collections');
  await page.getByRole('button', { name: /animal.*words$/i }).click();
  await page.getByRole('button', { name: /horse/ }).first().click();
  await shown('Occurs in');
});

test('1,000 bookmarks with full notes load and scroll, and missing targets say so', async () => {
  await page.evaluate(() => {
    for (let number = 1; number <= 1000; number += 1) {
      const targetId = `Yt.13.${number}`;
      const createdAt = new Date(2030, 0, 1, 0, -number).toISOString();
      const value = { id: targetId, kind: 'verse', targetId, note: 'ā '.repeat(250), createdAt };
      localStorage.setItem(`bookmark:verse:${targetId}`, JSON.stringify({ format: 1, value }));
    }
  });
  await page.goto('/bookmarks');
  await button('Delete Yt 13.1').waitFor();
  await page.mouse.move(150, 400);
  for (let turn = 0; turn < 40 && (await button('Delete Yt 13.1000').count()) === 0; turn += 1) {
    await page.mouse.wheel(0, 50_000);
    await page.waitForTimeout(200);
  }
  await button('Delete Yt 13.1000').waitFor();
  await shown('Reference no longer available');
});

test('the settings clear history and delete bookmarks only once confirmed, and lead to About', async () => {
  await page.goto('/read?verse=Y.28.1');
  await page.waitForFunction(() => localStorage.getItem('readingPosition'));
  await page.goto('/');
  await button('Settings').click();
  await button('Clear reading history').click();
  await button('Cancel').click();
  assert.ok(await page.evaluate(() => localStorage.getItem('readingPosition')));
  await button('Clear reading history').click();
  await button('Clear').click();
  await button('Delete all bookmarks').click();
  await button('Delete').click();
  await page.waitForFunction(() => localStorage.length === 0);
  await button('About').click();
  await shown(/Corpus version \w+/);
});

test('a dark start is dark before the app has loaded', async () => {
  await page.goto('/');
  await button('Theme: System').click();
  await button('Theme: Light').click();
  await page.waitForFunction(() => localStorage.getItem('settings')?.includes('dark'));
  await page.route('**/_expo/**', (route) => route.abort());
  await page.reload();
  const ground = await page.evaluate(() => document.documentElement.style.backgroundColor);
  await page.unrouteAll();
  assert.equal(ground, 'rgb(30, 24, 18)');
});

test('the day cards change at midnight while the app is open', async () => {
  await page.clock.install({ time: new Date(2030, 2, 20, 23, 55) });
  await page.goto('/');
  const card = page.getByRole('button', { name: /Word of the Day/ });
  const yesterday = await card.textContent();
  await page.clock.fastForward('06:00');
  await card.filter({ hasNotText: yesterday }).waitFor();
  assert.notEqual(await card.textContent(), yesterday);
});
