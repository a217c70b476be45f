import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { SERVER_TIME_HEADER } from '@/api/errors';
import type { api } from '@/api/generated';

import { matchRoute } from './matchRoute';

export type EndpointName = keyof typeof api.endpoints;

type EndpointResult<Name extends EndpointName> = (typeof api.endpoints)[Name]['Types']['ResultType'];

export interface RecordedRequest {
  endpointName: string;
  pathParams: Record<string, string>;
  params: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
}

/** A response with its own status and headers, or a failure without a response. */
export class FakeReply {
  constructor(
    readonly status: number | 'timeout' | 'unreachable',
    readonly data?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

export const TIMEOUT = new FakeReply('timeout');
export const UNREACHABLE = new FakeReply('unreachable');

export function createRefusal(status: number, code: string, message: string, fields?: Record<string, string>) {
  return new FakeReply(status, { code, message, fields });
}

type Reply<Result> = Result | FakeReply;

/** A function can keep state, or return a pending promise to hold the request open. */
type Responder<Result> = Reply<Result> | ((request: RecordedRequest) => Reply<Result> | Promise<Reply<Result>>);

export type FakeResponses = { [Name in EndpointName]?: Responder<EndpointResult<Name>> };

function settleRequest(config: InternalAxiosRequestConfig, { status, data, headers }: FakeReply): AxiosResponse {
  if (typeof status === 'string') {
    throw new AxiosError(status, status === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK, config);
  }
  const response = {
    config,
    status,
    statusText: '',
    data: JSON.stringify(data) ?? '',
    headers: { [SERVER_TIME_HEADER]: new Date().toISOString(), ...headers },
  };
  if (!config.validateStatus?.(status)) {
    throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  return response;
}

/** An in-memory stand-in for the API's routes, keyed by the generated endpoint names. It holds no business rules. */
export class FakeApi {
  /** While true, every request fails like one without a network. */
  isUnreachable = false;
  readonly requests: RecordedRequest[] = [];
  private readonly responders: Record<string, unknown> = {};

  /** Sets or replaces the responses of the named endpoints. */
  respond(responses: FakeResponses): void {
    Object.assign(this.responders, responses);
  }

  getRequests(endpointName: EndpointName): RecordedRequest[] {
    return this.requests.filter((request) => request.endpointName === endpointName);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request: RecordedRequest = {
      ...matchRoute(config.method ?? 'get', config.url ?? ''),
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);
    return settleRequest(config, this.isUnreachable ? UNREACHABLE : await this.getReply(request));
  };

  private async getReply(request: RecordedRequest): Promise<FakeReply> {
    if (!(request.endpointName in this.responders)) {
      return createRefusal(501, 'no_fake_response', `FakeApi has no response for ${request.endpointName}`);
    }
    const responder = this.responders[request.endpointName];
    const reply: unknown = typeof responder === 'function' ? await responder(request) : responder;
    return reply instanceof FakeReply ? reply : new FakeReply(200, reply);
  }
}
