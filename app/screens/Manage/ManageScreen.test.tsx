import { screen } from '@testing-library/react-native';

import { ADMIN, buildRules, buildStoreQuestion, STORE_MANAGER, TIMEZONES } from '@/__tests__/adminFactories';
import { fillField, pressControl } from '@/__tests__/interactions';
import { createRefusal, renderApp } from '@/__tests__/renderApp';
import { buildStore } from '@/__tests__/sessionFactories';

import type { FakeResponses } from '../../../dev/fakeApi';

const TWO_STORES = [buildStore(), buildStore({ id: 'store-2', name: 'Lakeside' })];

function openManage(user = STORE_MANAGER, responses: FakeResponses = {}) {
  return renderApp({
    user,
    route: ['Tabs', { screen: 'Manage' }],
    responses: {
      getRules: buildRules(),
      listQuestions: [buildStoreQuestion()],
      listTimezones: TIMEZONES,
      ...responses,
    },
  });
}

test("the menu summarizes the store's rules and questions", async () => {
  await openManage();

  expect(screen.getByText('60 s to accept · idle after 2 h')).toBeOnTheScreen();
  expect(screen.getByText('1 active')).toBeOnTheScreen();
});

test('a regional manager is not offered Users & stores', async () => {
  await openManage({ ...STORE_MANAGER, role: 'regional' });

  expect(screen.getByText('Rules')).toBeOnTheScreen();
  expect(screen.queryByText('Users & stores')).toBeNull();
});

test("switching the store loads that store's rules", async () => {
  const { fakeApi } = await openManage(ADMIN, { listStores: TWO_STORES });

  await pressControl(/Current store/);
  await pressControl(/Lakeside/, 'radio');

  expect(Object.values(fakeApi.getRequests('getRules').at(-1)?.pathParams ?? {})).toEqual(['store-2']);
});

test('an admin without stores creates the first one from the prompt', async () => {
  const { fakeApi } = await openManage(ADMIN, { listStores: [], listRegions: [], createStore: buildStore() });
  await pressControl('Add store');
  await fillField('Store name', 'Northgate Motors');
  await pressControl(/^Time zone/);
  await pressControl(/Los Angeles/, 'radio');
  fakeApi.respond({ listStores: [buildStore()] });

  await pressControl('Create store');

  expect(fakeApi.getRequests('createStore').map(({ body }) => body)).toEqual([
    { name: 'Northgate Motors', timezone: 'America/Los_Angeles', region_id: null },
  ]);
  expect(await screen.findByText('Current store')).toBeOnTheScreen();
});

test('a manager without a store is told to ask their admin', async () => {
  await openManage(STORE_MANAGER, { listStores: [] });

  expect(screen.getByText('Ask your admin to add you to an active store.')).toBeOnTheScreen();
});

test('a failed store list offers Retry and keeps Account reachable', async () => {
  await openManage(STORE_MANAGER, { listStores: createRefusal(503, 'service_unavailable', 'Try again shortly.') });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Account')).toBeOnTheScreen();
});

test('copying settings sends the chosen stores', async () => {
  const { fakeApi } = await openManage(ADMIN, { listStores: TWO_STORES, copySettings: undefined });
  await pressControl(/Copy settings to other stores/);
  await pressControl(/^Copy to/);
  await pressControl(/Lakeside/, 'checkbox');
  await pressControl('Done');

  await pressControl('Copy settings');

  expect(fakeApi.getRequests('copySettings').map(({ body }) => body)).toEqual([{ store_ids: ['store-2'] }]);
});

test('copying settings to no store is a field error', async () => {
  await openManage(ADMIN, { listStores: TWO_STORES });
  await pressControl(/Copy settings to other stores/);

  await pressControl('Copy settings');

  expect(screen.getByText('Choose at least one store.')).toBeOnTheScreen();
});
