import BuildError from '../../BuildError.js';
import { readGathas } from './gathas.js';
import { readSbe04 } from './sbe04.js';
import { readSbe23 } from './sbe23.js';
import { readSbe31 } from './sbe31.js';

const EDITIONS = [
  { file: 'sbe04.txt', read: readSbe04, translator: 'darmesteter' },
  { file: 'sbe23.txt', read: readSbe23, translator: 'darmesteter' },
  { file: 'sbe31.txt', read: readSbe31, translator: 'mills' },
  { file: 'gathas.html', read: readGathas, translator: 'bartholomae' },
];

/** Every printed verse under the translator's own number: id → { text, translator }. */
export const readEditions = (sources) => {
  const printed = new Map();
  for (const { file, read, translator } of EDITIONS) {
    for (const [id, text] of read(sources[file])) {
      if (printed.has(id)) throw new BuildError(file, `${id} is printed twice`);
      if (text) printed.set(id, { text, translator });
    }
  }
  return printed;
};
