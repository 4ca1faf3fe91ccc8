import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import BuildError from '../BuildError.js';
import { addressPlace, folderPlace, saveInFolder } from './places.js';

const PROJECT = resolve(import.meta.dirname, '../..');
const PINS = JSON.parse(readFileSync(new URL('pins.json', import.meta.url), 'utf8'));
const SHARED_FOLDER = resolve(PROJECT, '../shared/sources');
const CACHE_FOLDER = resolve(PROJECT, '.cache/sources');
const TIMEOUT_MS = 20_000;

/** No place has any of the sources. This is the only failure that the starter edition may answer. */
export class SourcesUnreachable extends Error {
  constructor(reasons) {
    super(`The sources can't be reached: ${reasons.join('; ')}`);
    this.name = 'SourcesUnreachable';
  }
}

const isAddress = (setting) => /^https?:\/\//i.test(setting);

const verify = (pin, bytes, where) => {
  const hash = createHash('sha256').update(bytes).digest('hex');
  if (hash === pin.sha256) return;
  const size = bytes.length < pin.bytes ? `it is cut off at ${bytes.length} of ${pin.bytes} bytes, so ` : '';
  throw new BuildError(where, `${size}its SHA-256 is ${hash}, not the pinned ${pin.sha256}`);
};

const settingPlace = (setting, timeoutMs) =>
  isAddress(setting)
    ? addressPlace((pin) => `${setting.replace(/\/+$/, '')}/${pin.file}`, timeoutMs)
    : folderPlace(resolve(setting));

/** Takes one file from the first place that has it, or says why each place does not. */
const findFile = async (pin, places, log) => {
  const misses = [];
  for (const place of places) {
    const where = place.locate(pin);
    const { bytes, missing } = await place.read(pin);
    if (bytes) {
      verify(pin, bytes, where);
      log(`Read ${where}`);
      place.keep?.(pin, bytes);
      return { pin, bytes };
    }
    misses.push(`${where} (${missing})`);
  }
  return { pin, misses };
};

/**
 * Resolves to the pinned files as Buffers, keyed by file name and checked by SHA-256.
 * With `download: false` only folders are read.
 */
export const loadSources = async ({
  env = process.env,
  log = () => {},
  pins = PINS,
  sharedFolder = SHARED_FOLDER,
  cacheFolder = CACHE_FOLDER,
  timeoutMs = TIMEOUT_MS,
  download = true,
} = {}) => {
  const keep = (pin, bytes) => {
    try {
      saveInFolder(cacheFolder, pin.file, bytes);
    } catch (error) {
      log(`${pin.file} could not be cached and will be downloaded again: ${error.message}`);
    }
  };
  const setting = env.AVESTA_SOURCES?.trim();
  const places = (
    setting
      ? [settingPlace(setting, timeoutMs)]
      : [
          folderPlace(sharedFolder),
          folderPlace(cacheFolder),
          { ...addressPlace((pin) => pin.url, timeoutMs), keep },
        ]
  ).filter((place) => download || !place.remote);

  // Every download ends before a fault is reported, and the fault named is always the first pin's.
  const outcomes = await Promise.allSettled(pins.map((pin) => findFile(pin, places, log)));
  const fault = outcomes.find(({ status }) => status === 'rejected');
  if (fault) throw fault.reason;

  const files = outcomes.map(({ value }) => value);
  const absent = files.filter(({ bytes }) => !bytes);
  if (absent.length === files.length) throw new SourcesUnreachable(absent[0].misses);
  if (absent.length > 0) {
    throw new BuildError(
      absent.map(({ pin }) => pin.file).join(', '),
      `missing, although other sources were found. Tried ${absent.flatMap(({ misses }) => misses).join('; ')}`,
    );
  }
  return Object.fromEntries(files.map(({ pin, bytes }) => [pin.file, bytes]));
};
