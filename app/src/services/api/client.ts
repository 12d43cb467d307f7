import type { Problem } from '@quotation/domain/errors';
import { NOT_ALLOWED } from '@quotation/domain/permissions';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { CALL_TIMEOUT_MS } from '@/config/server';
import { ApiError, CANNOT_REACH, NO_ANSWER } from './ApiError';

export interface Connection {
  serverUrl: string;
  token?: string;
  /** The token is no longer good. */
  onUnauthorized?(): void;
  /** After each call that is not `quiet`: did the server answer? */
  onReach?(reached: boolean): void;
  /** Carries the requests in place of the platform's own transport. */
  adapter?: AxiosAdapter;
}

/** Rejects only with an ApiError. A `quiet` call says nothing about the link. */
export type Call = <T>(request: AxiosRequestConfig & { quiet?: boolean }) => Promise<T>;

const TOO_LARGE: Problem = { code: 'too_large', message: 'This is larger than the server accepts' };

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

function noAnswer(code: string): ApiError {
  return new ApiError(NO_ANSWER, { code, message: CANNOT_REACH });
}

/** A Wi-Fi login page or a proxy can answer in the server's place. That must never pass for a stored write or a refusal. */
function errorIn({ status, data, headers, config }: AxiosResponse): ApiError | null {
  const type = String(headers['content-type'] ?? '');
  const binary = config.responseType === 'arraybuffer';
  if (status < 300) {
    const ours = binary
      ? type.startsWith('image/')
      : (type.includes('json') && typeof data === 'object') || bodiless(status, data);
    return ours ? null : noAnswer('not_our_server');
  }
  if (status === 413) return new ApiError(status, isProblem(data) ? data : TOO_LARGE);
  if (isProblem(data)) return new ApiError(status, status === 403 ? { ...data, message: NOT_ALLOWED } : data);
  if (binary && type.includes('json'))
    return new ApiError(status, { code: 'no_photo', message: 'The photo could not be loaded' });
  return noAnswer('not_our_server');
}

function bodiless(status: number, data: unknown): boolean {
  return (status === 202 || status === 204) && !data;
}

export function connect({ serverUrl, token, onUnauthorized, onReach, adapter }: Connection): Call {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: CALL_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
    ...(adapter && { adapter }),
  });

  return async <T>({ quiet, ...request }: Parameters<Call>[0]) => {
    const response = await http.request<T>(request).catch((cause: { code?: string }) => {
      return noAnswer(cause.code === 'ETIMEDOUT' ? 'timeout' : 'no_link');
    });
    const error = response instanceof ApiError ? response : errorIn(response);
    if (!quiet) onReach?.(!error?.unreachable);
    if (error?.status === 401) onUnauthorized?.();
    if (error) throw error;
    return (response as AxiosResponse<T>).data;
  };
}
