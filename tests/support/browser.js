import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { chromium } from 'playwright-core';
import sirv from 'sirv';
import { findChromium } from '../../scripts/steps.js';

const DIST = resolve(import.meta.dirname, '../../dist');

/** Serves the web build on loopback and opens it in a new profile at phone size. */
export const launchApp = async () => {
  const server = createServer(sirv(DIST, { single: true, dev: true }));
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  const origin = `http://127.0.0.1:${server.address().port}`;
  const profile = mkdtempSync(join(tmpdir(), 'avesta-browser-'));
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    baseURL: origin,
    viewport: { width: 390, height: 844 },
    args: ['--disable-gpu', '--disable-quic'],
  });
  const close = async () => {
    await context.close();
    server.close();
    rmSync(profile, { recursive: true, force: true, maxRetries: 3 });
  };
  context.setDefaultTimeout(15_000);
  return { page: context.pages()[0], origin, close };
};

/** Waits until the verse stands at the top of the Reader. */
export const waitForTopVerse = (page, verseId) =>
  page.waitForFunction((id) => {
    const top = (testId) => document.querySelector(`[data-testid="${testId}"]`)?.getBoundingClientRect().top;
    return Math.abs(top(`verse-${id}`) - top('reader-list')) < 3;
  }, verseId);
