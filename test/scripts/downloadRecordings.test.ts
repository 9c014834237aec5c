import { downloadRecordings } from '../../scripts/audio/downloadRecordings';
import { createDirectory, readDirectoryContents } from './audioFixtures';
import { startLoopbackServer } from './loopbackServer';

const FILE_NAMES = ['01-ar-rahman.ogg', '37_al-kabir.ogg'];

async function download({ baseUrl }, requestIntervalMs = 0) {
  const outputDirectory = createDirectory();
  await downloadRecordings({
    baseUrl,
    contact: 'owner@example.org',
    fileNames: FILE_NAMES,
    outputDirectory,
    requestIntervalMs,
    logProgress: () => {},
  });
  return readDirectoryContents(outputDirectory);
}

function startRateLimitedServer(getRetryAfter) {
  return startLoopbackServer((_, index) =>
    index === 0 ? { status: 429, headers: { 'Retry-After': getRetryAfter() } } : { body: 'audio' },
  );
}

function getFirstIntervalMs({ requests }) {
  return requests[1].time - requests[0].time;
}

test('saves each file from its MediaWiki hashed path', async () => {
  const server = await startLoopbackServer((request) => ({ body: request.url }));

  expect(await download(server)).toEqual({
    '01-ar-rahman.ogg': '/8/8a/01-ar-rahman.ogg',
    '37_al-kabir.ogg': '/c/cf/37_al-kabir.ogg',
  });
});

test('identifies the client and its operator in the User-Agent', async () => {
  const server = await startLoopbackServer(() => ({}));

  await download(server);

  expect(server.requests[0].headers['user-agent']).toMatch(
    /^IhsaAudioImportBot\/[\d.]+ \(owner@example\.org\) Node\.js\/[\d.]+$/,
  );
});

test('waits requestIntervalMs between requests', async () => {
  const server = await startLoopbackServer(() => ({}));

  await download(server, 300);

  expect(getFirstIntervalMs(server)).toBeGreaterThan(290);
});

test.each([
  ['seconds', () => '1'],
  ['an HTTP date', () => new Date(Date.now() + 3000).toUTCString()],
])('waits for a Retry-After given as %s', async (_, getRetryAfter) => {
  const server = await startRateLimitedServer(getRetryAfter);

  await download(server);

  expect(getFirstIntervalMs(server)).toBeGreaterThan(990);
});

test('saves the file after a 429 response', async () => {
  const server = await startRateLimitedServer(() => '0');

  expect((await download(server))['01-ar-rahman.ogg']).toBe('audio');
});

test('stops when Retry-After exceeds ten minutes', async () => {
  const server = await startRateLimitedServer(() => '3600');

  await expect(download(server)).rejects.toHaveProperty(
    'cause.message',
    'HTTP 429 on attempt 1; retry after 3600 s',
  );
});

test('stops after five 429 responses for one file', async () => {
  const server = await startLoopbackServer(() => ({ status: 429, headers: { 'Retry-After': 0 } }));

  await expect(download(server)).rejects.toThrow('01-ar-rahman.ogg');
  expect(server.requests).toHaveLength(5);
});

test.each([403, 503])('sends no further request after HTTP %d', async (status) => {
  const server = await startLoopbackServer(() => ({ status }));

  await expect(download(server)).rejects.toHaveProperty('cause.message', `HTTP ${status}`);
  expect(server.requests).toHaveLength(1);
});

test('continues after a file that the server lacks', async () => {
  const server = await startLoopbackServer((_, index) => ({ status: index === 0 ? 404 : 200 }));

  expect(Object.keys(await download(server))).toEqual(['37_al-kabir.ogg']);
});

test('names the file when the connection drops', async () => {
  const server = await startLoopbackServer((request) => {
    request.socket.destroy();
    return {};
  });

  await expect(download(server)).rejects.toThrow(/Cannot download .*01-ar-rahman\.ogg/);
});
