import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { buildCorpus, exportWeb, findChromium, installIfNeeded, run } from './steps.js';

installIfNeeded();
const { sourcesOnDisk } = await import('../tests/support/sources.js');
const hasChromium = Boolean(findChromium());

const skipped = [
  !sourcesOnDisk && 'the whole-corpus and browser tests, since the sources are not on disk',
  !hasChromium && 'the browser tests, since Chromium is not on PATH',
].filter(Boolean);
if (skipped.length > 0 && process.argv.includes('--no-skips')) {
  console.error(`Nothing may be skipped, but this run would skip ${skipped.join(' and ')}.`);
  process.exit(1);
}

const testFiles = readdirSync('tests', { recursive: true })
  .filter((file) => file.endsWith('.test.js'))
  .map((file) => join('tests', file));
const isBrowserTest = (file) => file.startsWith(join('tests', 'browser'));

run('npx', ['eslint', '.']);
buildCorpus(...(sourcesOnDisk ? [] : ['--starter']));
run('npx', ['jest']);
run('node', ['--test', ...testFiles.filter((file) => !isBrowserTest(file))]);
if (skipped.length === 0) {
  exportWeb();
  run('node', ['--test', '--test-concurrency=1', ...testFiles.filter(isBrowserTest)]);
}
skipped.forEach((reason) => console.log(`Skipped ${reason}.`));
