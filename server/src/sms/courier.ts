import type { Context } from '../context';
import type { Gateway } from './gateway';
import { reportUrl } from './reports';
import type { Courier } from './sender';

export const textCourier =
  (context: Context, gateway: Gateway | null): Courier =>
  async ({ id, recipient, body }) => {
    if (!gateway) return { sent: false, reason: 'no_gateway' };
    const text = { to: recipient ?? '', text: body, reportUrl: reportUrl(context, id) };
    const { result, detail } = await gateway.submit(text);
    if (result === 'accepted') return { sent: true };
    const tryLater = result === 'try_later';
    return { sent: false, reason: tryLater ? 'unreachable' : result, tryLater, detail };
  };
