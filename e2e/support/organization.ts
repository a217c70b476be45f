import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import type { APIRequestContext } from '@playwright/test';

import type { Role, SessionRead, StoreRead } from '@/api/generated';

import { getServerProgram } from '../../scripts/environment';
import { SERVER_DIRECTORY, SERVER_ENVIRONMENT } from './settings';

export interface Credentials {
  auth_subject: string;
  password: string;
}

interface UserOptions {
  display_name: string;
  role: Role;
  email?: string;
  store_ids?: string[];
  region_ids?: string[];
}

function createUniqueSubject(name: string): string {
  return `${name.toLowerCase().replace(/\W+/g, '.')}.${randomUUID().slice(0, 8)}`;
}

async function callApi<Result>(request: APIRequestContext, route: string, data?: unknown, accessToken?: string) {
  const [method, url = ''] = route.split(' ');
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;
  const response = await request.fetch(url, { method, data, headers, failOnStatusCode: true });
  return (response.status() === 204 ? undefined : await response.json()) as Result;
}

/** A user who has replaced their temporary password. */
export class TestUser {
  readonly id: string;

  private constructor(
    private readonly request: APIRequestContext,
    readonly session: SessionRead,
    readonly credentials: Credentials,
  ) {
    this.id = session.user.id;
  }

  static async activate(request: APIRequestContext, temporaryCredentials: Credentials): Promise<TestUser> {
    const { access_token } = await callApi<SessionRead>(request, 'POST /auth/login', temporaryCredentials);
    const passwordChange = { current_password: temporaryCredentials.password, new_password: randomUUID() };
    const session = await callApi<SessionRead>(request, 'POST /auth/password', passwordChange, access_token);
    return new TestUser(request, session, { ...temporaryCredentials, password: passwordChange.new_password });
  }

  /** Sends a request such as `POST /queue/check-in` as this user. Throws on an error status. */
  callApi<Result = unknown>(route: string, data?: unknown): Promise<Result> {
    return callApi<Result>(this.request, route, data, this.session.access_token);
  }
}

/** Runs `floorturn create-organization` and returns the admin's temporary credentials. */
export async function runCreateOrganization(): Promise<Credentials> {
  const adminSubject = createUniqueSubject('Avery Stone');
  const { stdout } = await promisify(execFile)(
    getServerProgram('floorturn'),
    ['create-organization', '--name', 'Harbor Group', '--admin-subject', adminSubject, '--admin-name', 'Avery Stone'],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, ...SERVER_ENVIRONMENT } },
  );
  return { auth_subject: adminSubject, password: stdout.trim().split('\n').at(-1) ?? '' };
}

export class TestOrganization {
  constructor(
    private readonly request: APIRequestContext,
    readonly admin: TestUser,
  ) {}

  createStore(options: { name?: string; timezone?: string; region_id?: string } = {}): Promise<StoreRead> {
    return this.admin.callApi('POST /stores', { name: 'Northgate Motors', timezone: 'America/Chicago', ...options });
  }

  async createUser(options: UserOptions): Promise<TestUser> {
    const auth_subject = createUniqueSubject(options.display_name);
    const userCreate = { auth_subject, store_ids: [], region_ids: [], ...options };
    const { temporary_password } = await this.admin.callApi<{ temporary_password: string }>('POST /users', userCreate);
    return TestUser.activate(this.request, { auth_subject, password: temporary_password });
  }

  /** Creates a store with the manager Jordan Lee and the named reps, none of them checked in. */
  async createFloor<const Names extends readonly string[]>(repNames: Names) {
    const store = await this.createStore();
    const store_ids = [store.id];
    const [manager, reps] = await Promise.all([
      this.createUser({ display_name: 'Jordan Lee', role: 'store_manager', store_ids }),
      Promise.all(repNames.map((display_name) => this.createUser({ display_name, role: 'rep', store_ids }))),
    ]);
    return { store, manager, reps: reps as { [Index in keyof Names]: TestUser } };
  }
}
