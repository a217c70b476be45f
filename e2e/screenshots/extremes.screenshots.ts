/** The screens with no data, and with as much as they are designed for. */
import type { APIRequestContext } from '@playwright/test';

import type { Role, StoreRead } from '@/api/generated';

import { createLoggedUp } from '../support/floor';
import { test } from '../support/fixtures';
import { runCreateOrganization, TestOrganization, TestUser } from '../support/organization';
import { checkIn, createUp } from '../support/visits';
import { defineScenes, type Scene } from './scene';

const REP_COUNT = 60;
const STORE_COUNT = 300;
const LONG_NAME = 'Maximiliana Featherstonehaugh-Wolfeschlegelstein de la Cruz y Montenegro-Okonkwo';
const LONG_STORE_NAME = 'Alpine Valley Certified Pre-Owned Trucks, Trailers & Marine of Greater Northgate';
const LONG_LABEL = 'The couple in matching green raincoats by the blue pickup, with two tall beagles';
const LONG_QUESTION = 'Did the customer ask about financing, leasing or a trade-in during today’s visit';

const SCREENS: Scene[] = [
  { name: 'home', role: 'rep', path: 'home' },
  { name: 'my-results', role: 'rep', path: 'my-results' },
  { name: 'dashboard', role: 'corporate', path: 'dashboard' },
  { name: 'log-customer', role: 'corporate', path: 'log-customer' },
  { name: 'activity', role: 'corporate', path: 'activity' },
  { name: 'visits', role: 'corporate', path: 'visits' },
  { name: 'reports', role: 'corporate', path: 'reports' },
  { name: 'display', role: 'display', path: 'display' },
];

const LONG_CONTENT_SCREENS: Scene[] = [
  { name: 'dashboard-store-panel', role: 'corporate', path: 'dashboard', steps: [/^Store:/] },
  { name: 'dashboard-waiting-panel', role: 'corporate', path: 'dashboard', steps: ['Review'] },
  { name: 'dashboard-find-panel', role: 'corporate', path: 'dashboard', steps: ['Find a rep'] },
  { name: 'rep-detail', role: 'corporate', path: 'dashboard', steps: [/Maximiliana.*(Last up|Checked in)/] },
  { name: 'visit', role: 'corporate', path: 'visits', steps: [/raincoats.*Sold/] },
  { name: 'manage', role: 'corporate', path: 'manage' },
  { name: 'questions', role: 'corporate', path: 'manage/questions' },
  { name: 'users', role: 'corporate', path: 'manage/users' },
  { name: 'stores', role: 'corporate', path: 'manage/users?section=stores' },
  { name: 'account', role: 'rep', path: 'account' },
];

let organization: TestOrganization;
let store: StoreRead;
const usersByRole = {} as Record<Role, TestUser>;

async function createOrganization(request: APIRequestContext, storeName: string, repName: string): Promise<void> {
  organization = new TestOrganization(request, await TestUser.activate(request, await runCreateOrganization()));
  store = await organization.createStore({ name: storeName });
  usersByRole.corporate = organization.admin;
  usersByRole.rep = await organization.createUser({ display_name: repName, role: 'rep', store_ids: [store.id] });
  usersByRole.display = await organization.createUser({ display_name: 'TV', role: 'display', store_ids: [store.id] });
}

function defineNamedScenes(scenes: Scene[], nameSuffix: string): void {
  test.describe.configure({ mode: 'default' });
  defineScenes(
    scenes.map((scene) => ({ ...scene, name: `${scene.name}-${nameSuffix}` })),
    (role) => usersByRole[role].credentials,
  );
}

test.describe(() => {
  test.beforeAll(({ request }) => createOrganization(request, 'Northgate Motors', 'Maya Chen'));

  defineNamedScenes(
    [...SCREENS, { name: 'regions', role: 'corporate', path: 'manage/users?section=regions' }],
    'empty',
  );
});

test.describe(() => {
  test.beforeAll(async ({ request }) => {
    await createOrganization(request, LONG_STORE_NAME, LONG_NAME);
    const { corporate: manager, rep } = usersByRole;
    const visitFields = { customer_label: LONG_LABEL, note: `${LONG_LABEL}. ${LONG_LABEL}.` };
    await manager.callApi(`POST /stores/${store.id}/questions`, {
      label: LONG_QUESTION,
      type: 'single_choice',
      options: ['Financing through the manufacturer', 'No'],
    });
    await checkIn(store, rep);
    await createLoggedUp({ manager, store, rep }, 'Sold', visitFields);
    for (let number = 2; number <= STORE_COUNT; number += 1) {
      await organization.createStore({ name: `Summit Auto ${number}` });
    }
    for (let number = 2; number <= REP_COUNT; number += 1) {
      const { id } = await organization.createUser({
        display_name: `Sam Patel ${number}`,
        role: 'rep',
        store_ids: [store.id],
      });
      // The last rep stays off, so their appointment waits.
      await (number < REP_COUNT
        ? manager.callApi('POST /queue/check-in', { store_id: store.id, rep_id: id })
        : createUp(manager, store, { ...visitFields, visit_type: 'appointment', requested_rep_id: id }));
    }
  });

  defineNamedScenes([...SCREENS, ...LONG_CONTENT_SCREENS], 'long');
});
