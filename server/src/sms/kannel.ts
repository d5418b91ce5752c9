import http from 'node:http';
import https from 'node:https';
import { ANSWER_TIMEOUT_MS, type Gateway, type Submission } from './gateway';

const EVERY_REPORT = 31;
const UNDELIVERED = 2;
const REJECTED_BY_CARRIER = 16;

export const reportsFailure = (status: number): boolean =>
  status === UNDELIVERED || status === REJECTED_BY_CARRIER;

function resultOf(status: number): Submission['result'] {
  if (status >= 200 && status < 300) return 'accepted';
  if (status === 503 || status === 429) return 'try_later';
  // A proxy's word for a gateway that may have taken the text and said nothing.
  return status === 502 || status === 504 ? 'no_answer' : 'refused';
}

/** Not `fetch`, which cannot say whether a failed request ever left. */
const call = (url: URL) =>
  new Promise<Submission>((resolve) => {
    const secure = url.protocol === 'https:';
    let connected = false;
    const request = (secure ? https : http)
      .get(url, (response) => {
        const status = response.resume().statusCode ?? 0;
        resolve({ result: resultOf(status), detail: `HTTP ${status}` });
      })
      .on('socket', (socket) => {
        connected = !socket.connecting;
        if (!connected) socket.once(secure ? 'secureConnect' : 'connect', () => (connected = true));
      })
      .on('error', ({ code, message }: NodeJS.ErrnoException) =>
        resolve({ result: connected ? 'no_answer' : 'try_later', detail: code ?? message }),
      );
    // Not an abort signal, whose timer would outlive every text by the whole wait.
    const patience = setTimeout(() => request.destroy(new Error('timed out')), ANSWER_TIMEOUT_MS);
    request.on('close', () => clearTimeout(patience));
  });

/** Kannel's HTTP `sendsms` interface. `address` carries the user name and password. */
export const kannel = (address: string): Gateway => ({
  submit({ to, text, reportUrl }) {
    const url = new URL(address);
    const fields = {
      to,
      text,
      // Without these two, Kannel accepts Chinese and sends question marks.
      coding: '2',
      charset: 'UTF-8',
      'dlr-mask': String(EVERY_REPORT),
      'dlr-url': `${reportUrl}?status=%d`,
    };
    const query = new URLSearchParams(url.search);
    for (const [name, value] of Object.entries(fields)) query.set(name, value);
    url.search = query.toString();
    return call(url);
  },
});
