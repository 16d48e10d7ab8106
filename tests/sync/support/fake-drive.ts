import { createServer } from 'node:http';
import { text as readBody } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import { createDriveFolder } from '@/features/sync/cloud/drive-folder';

const failure = (status, reason) => ({ status, json: { error: { code: status, errors: [{ reason }] } } });

/**
 * Drive's app-data folder on a loopback port, as its documentation describes it. Every file has the same name, and
 * every other page of a listing is empty.
 */
export const startFakeDrive = async () => {
  // Expo's fetch has no native half in Jest, so the client is given Node's.
  global.fetch = runInThisContext('fetch');
  let lastId = 0;
  const uploads = new Set();
  const faults = [];

  const listPage = (query) => {
    if (query.get('spaces') !== 'appDataFolder') return failure(403, 'insufficientScopes');
    const page = Number(query.get('pageToken') ?? 0);
    const ids = [...drive.files.keys()];
    const sizeOf = (id) =>
      query.get('fields').includes('size') ? String(Buffer.byteLength(drive.files.get(id))) : undefined;
    const files =
      page % 2 ? ids.slice(page - 1, page + 1).map((id) => ({ id, name: 'twin.json', size: sizeOf(id) })) : [];
    const more = page % 2 === 0 || page + 1 < ids.length;
    const nextPageToken = more && query.get('fields').includes('nextPageToken') ? String(page + 1) : undefined;
    return { json: { files, nextPageToken } };
  };

  const startUpload = (query, body) => {
    if (query.get('uploadType') !== 'resumable') return failure(400, 'badRequest');
    if (JSON.parse(body).parents?.[0] !== 'appDataFolder') return failure(403, 'insufficientScopes');
    const id = `drive-${++lastId}`;
    uploads.add(id);
    return { headers: { Location: `${drive.url}/upload/drive/v3/files?uploadType=resumable&upload_id=${id}` } };
  };

  const finishUpload = (id, body) => {
    if (!uploads.delete(id)) return failure(404, 'notFound');
    drive.files.set(id, body);
    return { json: { kind: 'drive#file', id, name: 'twin.json' } };
  };

  const answer = ({ method, headers }, { pathname, searchParams: query }, body) => {
    if (headers.authorization !== `Bearer ${drive.validToken}`) return failure(401, 'authError');
    if (pathname === '/upload/drive/v3/files') {
      return method === 'POST' ? startUpload(query, body) : finishUpload(query.get('upload_id'), body);
    }
    if (pathname === '/drive/v3/files') return listPage(query);
    const id = pathname.replace('/drive/v3/files/', '');
    if (!drive.files.has(id)) return failure(404, 'notFound');
    if (method === 'GET') return query.get('alt') === 'media' ? { text: drive.files.get(id) } : { json: { id } };
    drive.files.delete(id);
    return { status: 204 };
  };

  const server = createServer(async (request, response) => {
    const body = await readBody(request);
    drive.requests.push(request.method);
    drive.cacheRules.add(request.headers['cache-control']);
    const fault = faults[0]?.method === request.method ? faults.shift() : undefined;
    if (fault?.hang) return;
    const reply = fault?.reply ?? answer(request, new URL(request.url, drive.url), body);
    if (fault?.drop) return request.socket.destroy();
    response.writeHead(reply.status ?? 200, reply.headers).end(reply.text ?? JSON.stringify(reply.json));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  const drive = {
    url: `http://127.0.0.1:${server.address().port}`,
    files: new Map(),
    requests: [],
    cacheRules: new Set(),
    validToken: 'token-1',
    /** Faults wait in line, each for the next request with its method. */
    refuseNext: (method, status, reason) => faults.push({ method, reply: failure(status, reason) }),
    answerNext: (method, reply) => faults.push({ method, reply }),
    dropNextReply: (method) => faults.push({ method, drop: true }),
    hangNext: (method) => faults.push({ method, hang: true }),
    faultsLeft: () => faults.length,

    /** The real client, with a token that is cached until it is discarded. */
    connect() {
      let cached = null;
      return createDriveFolder(drive.url, {
        status: async () => ({ account: 'person@example.com' }),
        token: async () => (cached ??= drive.validToken),
        discard: async () => void (cached = null),
      });
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return drive;
};
