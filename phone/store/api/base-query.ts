import type { Route } from '@carwash/core/api/route';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import axios, { type AxiosResponse } from 'axios';
import { canReach, recheckConnection } from '@/services/connection';
import { failureOf, isFailure, type Failure } from '@/services/failures';
import { selectAddress, type device } from '@/store/slices/device';
import { signedOut, type session } from '@/store/slices/session';

const TIMEOUT_MS = 12_000;

export interface CallOptions {
  headers?: Record<string, string>;
  timeoutMs?: number;
}

export interface Call extends CallOptions {
  route: Route;
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  /** The `Idempotency-Key` of a money call. */
  key?: string;
}

interface CallerState {
  session: ReturnType<typeof session.reducer>;
  device: ReturnType<typeof device.reducer>;
}

const pathOf = ({ route, params }: Call) =>
  route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? ''));

function outcomeOf({ status, data }: AxiosResponse<unknown>, route: Route) {
  // A proxy's error page or a Wi-Fi login page is no answer from our server.
  if (status >= 300) {
    return { error: isFailure(data) ? { ...data, status } : failureOf('no_answer') };
  }
  if (route.answer && typeof data !== 'object') return { error: failureOf('no_answer') };
  return { data: status === 204 ? null : data };
}

export const callServer: BaseQueryFn<Call, unknown, Failure> = async (call, store) => {
  const { route, key } = call;
  const state = () => store.getState() as CallerState;
  const address = selectAddress(state());
  const { token } = state().session;

  if (!token && route.access !== 'public') return { error: failureOf('signed_out') };
  if (!(await canReach(address))) return { error: failureOf('offline') };

  const response = await axios
    .request<unknown>({
      method: route.method,
      url: `${address}/api${pathOf(call)}`,
      params: call.query,
      data: call.body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(key && { 'Idempotency-Key': key }),
        ...(route.consumes && { 'Content-Type': route.consumes }),
        ...call.headers,
      },
      timeout: call.timeoutMs ?? TIMEOUT_MS,
      signal: store.signal,
      validateStatus: null,
    })
    .catch(() => null);
  if (!response) {
    recheckConnection();
    return { error: failureOf('no_answer') };
  }

  const outcome = outcomeOf(response, route);
  if (outcome.error?.code === 'signed_out' && token === state().session.token) {
    store.dispatch(signedOut());
  }
  return outcome;
};
