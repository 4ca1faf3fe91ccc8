import { buildCorpus, installIfNeeded, run } from './steps.js';

installIfNeeded();
buildCorpus();
run('npx', ['expo', 'start', ...process.argv.slice(2)]);
