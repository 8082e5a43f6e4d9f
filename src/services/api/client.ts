/** The typed client: `call(someApi.thing, { params, query, body })`. */
import {
  REQUEST_ID_HEADER,
  requestFor,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '@core/api/endpoint';
import { errorSchema, Refusal, unreachable } from '@core/api/errors';
import { currentLanguage } from '@core/language';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { appParts } from '../parts';
import { reloadAfter } from './refresh';
import { requestIdFor } from './requestIds';

const SLOW_READ_MS = 4000;
const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;

type CallOptions = Pick<
  AxiosRequestConfig,
  'signal' | 'onUploadProgress' | 'responseType' | 'timeout'
>;

export function authHeaders(): Record<string, string> | undefined {
  const { token } = useSession.getState();
  return token ? { Authorization: `Bearer ${token}` } : undefined;
}

function refusalFrom(error: unknown): Refusal {
  const answer = errorSchema.safeParse(isAxiosError(error) && error.response?.data).data;
  useConnection.setState({ serverAnswers: answer !== undefined });
  if (!answer) return unreachable();
  if (answer.code === 'signed_out') useSession.setState({ account: null });
  return new Refusal(answer.code, answer.reason, answer.field);
}

/** Rejects with a `Refusal` whose reason can be shown. A write reloads what it can have changed. */
export async function call<E extends Endpoint>(
  contract: E,
  input: InputOf<E>,
  options: CallOptions = {},
): Promise<ReplyOf<E>> {
  const { method, url, body } = requestFor(contract, input);
  const slowTimer =
    method === 'GET'
      ? setTimeout(() => useConnection.setState({ serverAnswers: false }), SLOW_READ_MS)
      : undefined;
  const requestId = method !== 'GET' && requestIdFor({ method, url, body });
  try {
    const request = axios.request<ReplyOf<E>>({
      baseURL: appParts().apiUrl,
      method,
      url,
      data: body,
      headers: {
        ...authHeaders(),
        'Accept-Language': currentLanguage(),
        'Content-Type': body !== undefined && 'application/json',
        [REQUEST_ID_HEADER]: requestId,
      },
      withCredentials: true,
      timeout: contract.bodyLimit ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      ...options,
    });
    if (requestId) reloadAfter(request, contract.topics, requestId);
    const { data } = await request;
    useConnection.setState({ serverAnswers: true });
    return data;
  } catch (error) {
    throw isCancel(error) ? error : refusalFrom(error);
  } finally {
    clearTimeout(slowTimer);
  }
}

/** A source for expo-image from a route that answers with a picture. */
export function imageSource<E extends Endpoint>(
  contract: E,
  input: InputOf<E>,
): { uri: string; headers?: Record<string, string> } {
  return { uri: appParts().apiUrl + requestFor(contract, input).url, headers: authHeaders() };
}
