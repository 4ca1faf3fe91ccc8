import { buildCorpus, exportWeb, hasCorpus, installIfNeeded } from './steps.js';

installIfNeeded();
if (process.argv.includes('--release')) buildCorpus('--release');
else if (!hasCorpus()) buildCorpus();
exportWeb();
