import { buildCorpus, installIfNeeded, run } from './steps.js';

const RELEASE_FLAGS = { android: ['--variant', 'release'], ios: ['--configuration', 'Release'] };

const [platform] = process.argv.slice(2);
const isRelease = process.argv.includes('--release');
const env = { AVESTA_DEVELOPMENT_BUILD: isRelease ? '' : '1' };

installIfNeeded();
buildCorpus(...(isRelease ? ['--release'] : []));
// A native project left by a development build would keep its permission to use the network.
run('npx', ['expo', 'prebuild', '--clean', '--platform', platform], env);
run('npx', ['expo', `run:${platform}`, ...(isRelease ? RELEASE_FLAGS[platform] : [])], env);
