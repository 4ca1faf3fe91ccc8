// A place has `locate(pin)`, the file's path or address, and `read(pin)`, which gives
// `{ bytes }`, or `{ missing }` with the reason that the place does not have the file.
import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import BuildError from '../BuildError.js';

export const folderPlace = (folder) => {
  const locate = (pin) => join(folder, pin.file);
  const read = async (pin) => {
    try {
      return { bytes: await readFile(locate(pin)) };
    } catch (error) {
      if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return { missing: 'no such file' };
      throw new BuildError(locate(pin), `it can't be read (${error.code})`);
    }
  };
  return { locate, read };
};

const causeOf = (error) => error.cause?.code ?? error.cause?.message ?? error.message;

/** The timeout counts silence, so a slow connection that keeps delivering is never cut. */
const download = async (address, pin, timeoutMs) => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(new Error(`no answer for ${timeoutMs} ms`)), timeoutMs);
  const chunks = [];
  let size = 0;
  let response;
  try {
    response = await fetch(address, { signal: controller.signal });
    if (!response.ok) return { missing: `HTTP ${response.status}` };
    for await (const chunk of response.body ?? []) {
      timer.refresh();
      chunks.push(chunk);
      size += chunk.length;
      // Too long already: the hash check will refuse it, so an endless body needn't be read.
      if (size > pin.bytes) break;
    }
    return { bytes: Buffer.concat(chunks) };
  } catch (error) {
    if (!response) return { missing: causeOf(error) };
    throw new BuildError(
      address,
      `the download was cut off at ${size} of ${pin.bytes} bytes (${causeOf(error)})`,
    );
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
};

export const addressPlace = (locate, timeoutMs) => ({
  remote: true,
  locate,
  read: (pin) => download(locate(pin), pin, timeoutMs),
});

/** Writes under another name first, so that an interrupted build leaves no half file. */
export const saveInFolder = (folder, file, bytes) => {
  const partial = join(folder, `${file}.${process.pid}.part`);
  mkdirSync(folder, { recursive: true });
  try {
    writeFileSync(partial, bytes);
    renameSync(partial, join(folder, file));
  } finally {
    rmSync(partial, { force: true });
  }
};
