import { relative, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import BuildError from './BuildError.js';
import { buildCorpus } from './corpus.js';
import { SourcesUnreachable, loadSources } from './sources/index.js';

const OPTIONS = {
  starter: { type: 'boolean' },
  release: { type: 'boolean' },
  out: { type: 'string', default: resolve(import.meta.dirname, '../assets/corpus.db') },
};

const log = (step) => console.log(`${process.uptime().toFixed(1).padStart(5)} s  ${step}`);

const findSources = async ({ starter, release }) => {
  if (starter && release) throw new BuildError('--starter', 'a release needs the full edition');
  if (starter) return null;
  try {
    return await loadSources({ log });
  } catch (error) {
    if (release || !(error instanceof SourcesUnreachable)) throw error;
    console.warn(
      `${error.message}\nMaking the starter edition instead. Run "npm run corpus" with the sources for the rest.`,
    );
    return null;
  }
};

try {
  const { values } = parseArgs({ options: OPTIONS });
  const { edition, verseCount, entryCount } = buildCorpus(
    await findSources(values),
    resolve(values.out),
    log,
  );
  log(
    `Wrote the ${edition} edition to ${relative('.', values.out)}: ${verseCount} verses, ${entryCount} entries`,
  );
} catch (error) {
  const isExpected =
    error instanceof BuildError ||
    error instanceof SourcesUnreachable ||
    error.code?.startsWith('ERR_PARSE_ARGS');
  if (!isExpected) throw error;
  console.error(`The corpus was not built. ${error.message}`);
  process.exitCode = 1;
}
