import { MINUTE, SECOND } from '@/lib/time/span';
import { CloudFailure, type CloudProblem } from './cloud.types';

export type DriveTokens = {
  token(): Promise<string>;
  /** Forgets a token that Drive refused, so that the next one is new. */
  discard(token: string): Promise<void>;
};

type DriveRequest = { method?: string; body?: string; carriesFile?: boolean; mayBeGone?: boolean };
type DriveReply = { status: number; text: string; location: string | null };

const CALL_TIMEOUT = 30 * SECOND;
const TRANSFER_TIMEOUT = 5 * MINUTE;

const send = async (url: string, token: string, { method, body, carriesFile }: DriveRequest): Promise<DriveReply> => {
  // Android's HTTP client has a disk cache, which only this header keeps the notes out of.
  const headers: Record<string, string> = { Authorization: `Bearer ${token}`, 'Cache-Control': 'no-store' };
  if (body !== undefined) headers['Content-Type'] = 'application/json; charset=UTF-8';
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), carriesFile ? TRANSFER_TIMEOUT : CALL_TIMEOUT);
  try {
    const response = await fetch(url, { method, headers, body, signal: deadline.signal });
    return { status: response.status, text: await response.text(), location: response.headers.get('Location') };
  } catch {
    throw new CloudFailure('unreachable');
  } finally {
    clearTimeout(timer);
  }
};

const problemOf = ({ status, text }: DriveReply): CloudProblem => {
  if (status === 401) return 'access-lost';
  if (status !== 403) return 'unreachable';
  if (text.includes('storageQuotaExceeded')) return 'storage-full';
  // A 403 is also how Drive says "slow down".
  return /(rate|daily)LimitExceeded/i.test(text) ? 'unreachable' : 'access-lost';
};

/** One call to Drive. A refused token is renewed once; any other retry is the scheduler's. */
export const requestDrive = async (tokens: DriveTokens, url: string, request: DriveRequest = {}) => {
  const token = await tokens.token();
  let reply = await send(url, token, request);
  if (reply.status === 401) {
    await tokens.discard(token);
    reply = await send(url, await tokens.token(), request);
  }
  if (reply.status < 300 || (reply.status === 404 && request.mayBeGone)) return reply;
  throw new CloudFailure(problemOf(reply));
};
