import { screen } from '@testing-library/react-native';

import { ADMIN, STORE_MANAGER, TIMEZONES } from '@/__tests__/adminFactories';
import { fillField, pressControl } from '@/__tests__/interactions';
import { advanceTime, createRefusal, renderApp, TIMEOUT } from '@/__tests__/renderApp';
import { buildStore, buildUser } from '@/__tests__/sessionFactories';

import type { FakeResponses } from '../../../dev/fakeApi';

const MAYA = buildUser();
const CREDENTIALS = { ...MAYA, temporary_password: 'abcd-efgh-jkmn-pqrs' };
const WEST = { id: 'region-1', name: 'West' };

function openUsersAndStores(user = STORE_MANAGER, responses: FakeResponses = {}) {
  return renderApp({
    user,
    route: ['UsersAndStores'],
    responses: {
      listUsers: { items: [MAYA], next_cursor: null },
      listRegions: [WEST],
      listTimezones: TIMEZONES,
      updateUser: MAYA,
      ...responses,
    },
  });
}

async function fillNewUser() {
  await pressControl('Add user');
  await fillField('Name', 'Ana Diaz');
  await fillField('Login', 'ana');
}

describe('users', () => {
  test("a new rep goes into the manager's only store, and the password is shown", async () => {
    const { fakeApi } = await openUsersAndStores(STORE_MANAGER, { createUser: CREDENTIALS });
    await fillNewUser();

    await pressControl('Create user');

    expect(fakeApi.getRequests('createUser')[0]?.body).toMatchObject({ role: 'rep', store_ids: ['store-1'] });
    expect(screen.getByText('abcd-efgh-jkmn-pqrs')).toBeOnTheScreen();
  });

  test('a login that is in use is an error at the field, and the input stays', async () => {
    const createUser = createRefusal(422, 'invalid_input', 'Invalid', { auth_subject: 'Already in use.' });
    await openUsersAndStores(STORE_MANAGER, { createUser });
    await fillNewUser();

    await pressControl('Create user');

    expect(screen.getByText('Already in use.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana Diaz');
  });

  test('a store manager can choose only the rep and display roles', async () => {
    await openUsersAndStores();
    await pressControl('Add user');

    await pressControl(/^Role/);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.getByRole('radio', { name: /Floor display/ })).toBeOnTheScreen();
  });

  test('a regional manager is assigned to regions', async () => {
    const { fakeApi } = await openUsersAndStores(ADMIN, { createUser: CREDENTIALS });
    await fillNewUser();
    await pressControl(/^Role/);
    await pressControl(/Regional manager/, 'radio');
    await pressControl(/^Regions/);
    await pressControl(/West/, 'checkbox');
    await pressControl('Done');

    await pressControl('Create user');

    expect(fakeApi.getRequests('createUser')[0]?.body).toMatchObject({ role: 'regional', region_ids: ['region-1'] });
  });

  test('an edit sends only the changed fields', async () => {
    const { fakeApi } = await openUsersAndStores();
    await pressControl(/Maya Chen/);
    await fillField('Name', 'Maya Park');

    await pressControl('Save');

    expect(fakeApi.getRequests('updateUser')[0]?.body).toEqual({ display_name: 'Maya Park' });
  });

  test('a disabled user is marked in the list', async () => {
    const { fakeApi } = await openUsersAndStores();
    await pressControl(/Maya Chen/);
    await pressControl(/Disable account/);
    fakeApi.respond({ listUsers: { items: [{ ...MAYA, disabled: true }], next_cursor: null } });

    await pressControl('Disable');

    expect(fakeApi.getRequests('updateUser')[0]?.body).toEqual({ disabled: true });
    expect(await screen.findByText('Disabled')).toBeOnTheScreen();
  });

  test('a refused action shows its reason in the confirmation', async () => {
    await openUsersAndStores(ADMIN, { updateUser: createRefusal(409, 'last_admin', 'Add another admin first.') });
    await pressControl(/Maya Chen/);
    await pressControl(/Disable account/);

    await pressControl('Disable');

    expect(screen.getByText('Add another admin first.')).toBeOnTheScreen();
  });

  test('a reset password is shown once', async () => {
    await openUsersAndStores(STORE_MANAGER, { resetPassword: CREDENTIALS });
    await pressControl(/Maya Chen/);
    await pressControl(/Reset password/);
    await pressControl('Reset');
    expect(screen.getByText('abcd-efgh-jkmn-pqrs')).toBeOnTheScreen();

    await pressControl('Done');
    await pressControl(/Maya Chen/);

    expect(screen.queryByText('abcd-efgh-jkmn-pqrs')).toBeNull();
  });

  test('a search without results says so', async () => {
    await openUsersAndStores(STORE_MANAGER, {
      listUsers: ({ params }) => ({ items: params.search === 'zed' ? [] : [MAYA], next_cursor: null }),
    });

    await fillField('Search users', 'zed');
    await advanceTime(1000);

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('Retry loads the list after a timeout', async () => {
    const { fakeApi } = await openUsersAndStores(STORE_MANAGER, { listUsers: TIMEOUT });
    fakeApi.respond({ listUsers: { items: [], next_cursor: null } });

    await pressControl('Retry');

    expect(screen.getByText('No one here yet')).toBeOnTheScreen();
  });
});

describe('stores and regions', () => {
  test('a store manager has no Stores section', async () => {
    await openUsersAndStores();

    expect(screen.queryByRole('radio', { name: 'Stores' })).toBeNull();
  });

  test('taking a store out of its region sends null', async () => {
    const { fakeApi } = await openUsersAndStores(ADMIN, { updateStore: buildStore() });
    await pressControl('Stores', 'radio');
    await pressControl(/Northgate Motors/);
    await pressControl(/^Region/);
    await pressControl(/No region/, 'radio');

    await pressControl('Save');

    expect(fakeApi.getRequests('updateStore')[0]?.body).toEqual({ region_id: null });
  });

  test('deactivating a store needs a confirmation', async () => {
    const { fakeApi } = await openUsersAndStores(ADMIN, { updateStore: buildStore() });
    await pressControl('Stores', 'radio');
    await pressControl(/Northgate Motors/);
    await pressControl(/Deactivate store/);

    await pressControl('Deactivate');

    expect(fakeApi.getRequests('updateStore').map(({ body }) => body)).toEqual([{ active: false }]);
  });

  test('a renamed region shows in the list', async () => {
    const pacific = { ...WEST, name: 'Pacific' };
    const { fakeApi } = await openUsersAndStores(ADMIN, { renameRegion: pacific });
    await pressControl('Regions', 'radio');
    await pressControl(/West/);
    await fillField('Region name', 'Pacific');
    fakeApi.respond({ listRegions: [pacific] });

    await pressControl('Save');

    expect(fakeApi.getRequests('renameRegion')[0]?.body).toEqual({ name: 'Pacific' });
    expect(await screen.findByText('Pacific')).toBeOnTheScreen();
  });
});
