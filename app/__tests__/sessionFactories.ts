import type { SessionRead, StoreRead, UserRead } from '@/api/generated';

export function buildStore(overrides: Partial<StoreRead> = {}): StoreRead {
  return {
    id: 'store-1',
    name: 'Northgate Motors',
    timezone: 'America/Los_Angeles',
    region_id: 'region-1',
    region_name: 'West',
    active: true,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<UserRead> = {}): UserRead {
  return {
    id: 'user-1',
    org_id: 'org-1',
    auth_subject: 'maya.chen',
    display_name: 'Maya Chen',
    email: null,
    role: 'rep',
    store_ids: ['store-1'],
    region_ids: [],
    disabled: false,
    must_change_password: false,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<SessionRead> = {}): SessionRead {
  return { access_token: 'access-1', refresh_token: 'refresh-1', user: buildUser(), ...overrides };
}
