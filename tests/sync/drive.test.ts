import { startFakeDrive } from './support/fake-drive';

let drive;
let folder;
beforeEach(async () => {
  drive = await startFakeDrive();
  folder = drive.connect();
});
afterEach(() => {
  jest.restoreAllMocks();
  drive.close();
});

test('an expired token is renewed, unnoticed', async () => {
  const { id } = await folder.create('a.json', 'text');
  drive.validToken = 'token-2';
  expect(await folder.read(id)).toBe('text');
});

test('a token is renewed only once', async () => {
  drive.refuseNext('GET', 401, 'authError');
  drive.refuseNext('GET', 401, 'authError');
  await expect(folder.list()).rejects.toMatchObject({ problem: 'access-lost' });
  expect(drive.requests).toHaveLength(2);
});

test.each([
  [403, 'storageQuotaExceeded', 'storage-full'],
  [403, 'insufficientPermissions', 'access-lost'],
  [403, 'rateLimitExceeded', 'unreachable'],
  [403, 'userRateLimitExceeded', 'unreachable'],
  [403, 'dailyLimitExceeded', 'unreachable'],
  [404, 'notFound', 'unreachable'],
  [429, 'rateLimitExceeded', 'unreachable'],
  [500, 'backendError', 'unreachable'],
  [503, 'backendError', 'unreachable'],
])('%i %s on an upload is %s', async (status, reason, problem) => {
  drive.refuseNext('PUT', status, reason);
  await expect(folder.create('a.json', 'text')).rejects.toMatchObject({ problem });
});

test('a failed page fails the listing, so that it never looks short', async () => {
  drive.answerNext('GET', { json: { files: [{ id: 'one' }], nextPageToken: '1' } });
  drive.refuseNext('GET', 500, 'backendError');
  await expect(folder.list()).rejects.toMatchObject({ problem: 'unreachable' });
});

test('a call that gets no answer ends at its deadline', async () => {
  const realSetTimeout = setTimeout;
  jest.spyOn(global, 'setTimeout').mockImplementationOnce((callback) => realSetTimeout(callback, 20));
  drive.hangNext('GET');
  await expect(folder.list()).rejects.toMatchObject({ problem: 'unreachable' });
});

test('notes go to no upload address outside the Drive that was asked', async () => {
  const other = await startFakeDrive();
  drive.answerNext('POST', { headers: { Location: `${other.url}/upload/drive/v3/files` } });
  await expect(folder.create('a.json', 'text')).rejects.toThrow('upload address');
  other.close();
  expect(other.requests).toEqual([]);
});

test('an upload counts only when Drive gives its id', async () => {
  drive.answerNext('PUT', { json: {} });
  await expect(folder.create('a.json', 'text')).rejects.toThrow('did not confirm');
});

test("every request keeps its reply out of the phone's cache", async () => {
  const { id } = await folder.create('a.json', 'text');
  await Promise.all([folder.list(), folder.read(id)]);
  await folder.remove(id);
  expect([...drive.cacheRules]).toEqual(['no-store']);
});
