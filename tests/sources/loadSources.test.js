import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { SourcesUnreachable, loadSources } from '../../builder/sources/index.js';

const FILES = { 'one.txt': Buffer.from('the first source'), 'two.txt': Buffer.from('the second source') };

const serveFiles = (request, response) => {
  const bytes = FILES[request.url.split('/').at(-1)];
  response.writeHead(bytes ? 200 : 404).end(bytes);
};

/** Answers for two.txt with `answer`, and serves one.txt properly. */
const spoilSecond = (answer) => (request, response) =>
  request.url.endsWith('two.txt') ? answer(response) : serveFiles(request, response);

/** Empty folders, and pins whose addresses are all on a loopback server of the test's own. */
const setUp = async (t, handler = serveFiles) => {
  const root = mkdtempSync(join(tmpdir(), 'avesta-sources-'));
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request.url);
    handler(request, response);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const address = `http://127.0.0.1:${server.address().port}`;
  const stop = () => new Promise((resolve) => server.close(resolve).closeAllConnections());
  t.after(async () => {
    await stop();
    rmSync(root, { recursive: true });
  });

  const pins = Object.entries(FILES).map(([file, bytes]) => ({
    file,
    url: `${address}/pinned/${file}`,
    bytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  }));
  const cacheFolder = join(root, 'cache');
  const folder = (name, files) => {
    mkdirSync(join(root, name));
    Object.entries(files).forEach(([file, bytes]) => writeFileSync(join(root, name, file), bytes));
    return join(root, name);
  };
  const load = (options) =>
    loadSources({ env: {}, pins, sharedFolder: join(root, 'shared'), cacheFolder, ...options });
  return { address, cacheFolder, folder, load, requests, root, stop };
};

const buildError = (message) => ({ name: 'BuildError', message });

test('the shared folder is read before anything else', async (t) => {
  const { folder, load, requests, cacheFolder } = await setUp(t);
  folder('shared', FILES);
  assert.deepEqual(await load(), FILES);
  assert.deepEqual(requests, []);
  assert.equal(existsSync(cacheFolder), false);
});

test('downloads are cached, and the cache serves the next build', async (t) => {
  const { load, requests, cacheFolder } = await setUp(t);
  const logged = [];
  assert.deepEqual(await load({ log: (line) => logged.push(line) }), FILES);
  assert.deepEqual(readdirSync(cacheFolder).sort(), Object.keys(FILES));
  assert.deepEqual(await load(), FILES);
  assert.equal(requests.length, 2);
  assert.equal(logged.length, 2);
});

test('only the files that the disk lacks are downloaded', async (t) => {
  const { folder, load, requests } = await setUp(t);
  folder('cache', { 'one.txt': FILES['one.txt'] });
  assert.deepEqual(await load(), FILES);
  assert.deepEqual(requests, ['/pinned/two.txt']);
});

test('a cache that cannot be written does not stop the build', async (t) => {
  const { load, cacheFolder } = await setUp(t);
  writeFileSync(cacheFolder, 'a file in the way');
  const logged = [];
  assert.deepEqual(await load({ log: (line) => logged.push(line) }), FILES);
  assert.match(logged.join('\n'), /one\.txt could not be cached/);
});

test('AVESTA_SOURCES may be a folder', async (t) => {
  const { folder, load } = await setUp(t);
  assert.deepEqual(await load({ env: { AVESTA_SOURCES: folder('mine', FILES) } }), FILES);
});

test('AVESTA_SOURCES may be a base address, with or without a last slash', async (t) => {
  const { address, load, requests } = await setUp(t);
  for (const base of [`${address}/mirror`, `${address}/mirror/`]) {
    assert.deepEqual(await load({ env: { AVESTA_SOURCES: base } }), FILES);
  }
  assert.deepEqual(new Set(requests), new Set(['/mirror/one.txt', '/mirror/two.txt']));
});

test('when AVESTA_SOURCES is set, nothing else is tried', async (t) => {
  const { folder, load, requests, root } = await setUp(t);
  folder('shared', FILES);
  folder('cache', FILES);
  await assert.rejects(load({ env: { AVESTA_SOURCES: join(root, 'absent') } }), SourcesUnreachable);
  assert.deepEqual(requests, []);
});

test('a file with the wrong hash stops the build, though a good copy could be had', async (t) => {
  const { folder, load } = await setUp(t);
  folder('shared', { ...FILES, 'two.txt': 'the second sourcE' });
  await assert.rejects(load(), buildError(/two\.txt: its SHA-256 is \w{64}, not the pinned/));
});

test('a short file is called cut off', async (t) => {
  const { folder, load } = await setUp(t);
  folder('shared', { ...FILES, 'one.txt': '' });
  await assert.rejects(load(), buildError(/one\.txt: it is cut off at 0 of 16 bytes/));
});

test('a download with the wrong hash is refused and never cached', async (t) => {
  const { load, cacheFolder } = await setUp(
    t,
    spoilSecond((response) => response.end('<html>Sign in to use this network</html>')),
  );
  await assert.rejects(load(), buildError(/two\.txt: its SHA-256/));
  assert.deepEqual(readdirSync(cacheFolder), ['one.txt']);
  assert.deepEqual(readFileSync(join(cacheFolder, 'one.txt')), FILES['one.txt']);
});

test('a connection that drops in mid-file is a cut-off download', async (t) => {
  const drop = (response) =>
    response.writeHead(200, { 'content-length': 17 }).write('the s', () => response.socket.end());
  const { load, cacheFolder } = await setUp(t, spoilSecond(drop));
  await assert.rejects(load(), buildError(/two\.txt: the download was cut off at \d+ of 17 bytes/));
  assert.deepEqual(readdirSync(cacheFolder), ['one.txt']);
});

test('a download that stalls is a cut-off download', async (t) => {
  const { load } = await setUp(
    t,
    spoilSecond((response) => response.writeHead(200).write('the s')),
  );
  await assert.rejects(
    load({ timeoutMs: 1000 }),
    buildError(/two\.txt: the download was cut off.*no answer/),
  );
});

test('an endless download is refused', async (t) => {
  const { load } = await setUp(
    t,
    spoilSecond((response) => response.writeHead(200).write('x'.repeat(100))),
  );
  await assert.rejects(load(), buildError(/two\.txt: its SHA-256/));
});

test('only some of the files is a fault, not a reason for the starter', async (t) => {
  const { folder, load } = await setUp(
    t,
    spoilSecond((response) => response.writeHead(404).end()),
  );
  await assert.rejects(load(), buildError(/^two\.txt: missing.*HTTP 404/));
  const env = { AVESTA_SOURCES: folder('mine', { 'two.txt': FILES['two.txt'] }) };
  await assert.rejects(load({ env }), buildError(/^one\.txt: missing.*no such file/));
});

test('a source that cannot be read is a fault', async (t) => {
  const { folder, load } = await setUp(t);
  mkdirSync(join(folder('shared', {}), 'one.txt'));
  await assert.rejects(load(), buildError(/one\.txt: it can't be read \(EISDIR\)/));
});

test('the sources are unreachable when the server has none of them', async (t) => {
  const { load } = await setUp(t, (request, response) => response.writeHead(404).end());
  await assert.rejects(load(), { name: 'SourcesUnreachable', message: /HTTP 404/ });
});

test('the sources are unreachable when there is no connection', async (t) => {
  const { load, stop } = await setUp(t);
  await stop();
  await assert.rejects(load(), { name: 'SourcesUnreachable', message: /ECONNREFUSED/ });
});

test('the sources are unreachable when the server never answers', async (t) => {
  const { load } = await setUp(t, () => {});
  await assert.rejects(load({ timeoutMs: 50 }), { name: 'SourcesUnreachable', message: /no answer/ });
});

test('without downloads no request is made', async (t) => {
  const { address, load, requests } = await setUp(t);
  await assert.rejects(load({ download: false }), SourcesUnreachable);
  await assert.rejects(load({ download: false, env: { AVESTA_SOURCES: address } }), SourcesUnreachable);
  assert.deepEqual(requests, []);
});
