import { screen } from '@testing-library/react-native';

import { buildManager, buildQueue, buildStaffedBoard } from '@/__tests__/floorFactories';
import { pressControl } from '@/__tests__/interactions';
import { createRefusal, renderApp, TIMEOUT } from '@/__tests__/renderApp';
import { waitForPoll } from '@/__tests__/serverActions';

async function renderQueueEditor() {
  const app = await renderApp({ user: buildManager(), responses: { getBoard: buildStaffedBoard(), reorderQueue: [] } });
  await pressControl('Edit');
  return app;
}

async function confirmMove(): Promise<void> {
  await pressControl('Covered a delivery', 'radio');
  await pressControl('Move');
}

test('sends the complete new order with the reason', async () => {
  const { fakeApi } = await renderQueueEditor();

  await pressControl('Move Dana Brooks up');
  await pressControl('Move up');
  await confirmMove();

  expect(fakeApi.getRequests('reorderQueue')[0]?.body).toEqual({
    store_id: 'store-1',
    rep_ids: ['Dana Brooks', 'Maya Chen', 'Luis Ortega'],
    reason: 'Covered a delivery',
  });
});

test('refuses a move without a reason', async () => {
  const { fakeApi } = await renderQueueEditor();
  await pressControl('Move Dana Brooks up');

  await pressControl('Move');

  expect(screen.getByText('Give a reason of at least 3 characters.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('reorderQueue')).toHaveLength(0);
});

test('does not undo a skip that happened while the reason was entered', async () => {
  const { fakeApi } = await renderQueueEditor();
  await pressControl('Move Dana Brooks up');
  await pressControl('Move up');
  fakeApi.respond({
    getBoard: buildStaffedBoard({ version: 2, reps: buildQueue(['Luis Ortega', 'Dana Brooks', 'Maya Chen']) }),
  });
  await waitForPoll();

  await confirmMove();

  expect(fakeApi.getRequests('reorderQueue')[0]?.body).toMatchObject({
    rep_ids: ['Dana Brooks', 'Luis Ortega', 'Maya Chen'],
  });
});

test('reloads the queue after a 409', async () => {
  const { fakeApi } = await renderQueueEditor();
  await pressControl('Move Dana Brooks up');
  fakeApi.respond({
    reorderQueue: createRefusal(409, 'queue_changed', 'The queue has just changed.'),
    getBoard: buildStaffedBoard({ version: 2, reps: buildQueue(['Omar Haddad']) }),
  });

  await confirmMove();

  expect(await screen.findByText('The queue has just changed.')).toBeOnTheScreen();
  expect(screen.getByText('Omar Haddad')).toBeOnTheScreen();
});

test('keeps the reason after a timeout', async () => {
  const { fakeApi } = await renderQueueEditor();
  fakeApi.respond({ reorderQueue: TIMEOUT });
  await pressControl('Move Dana Brooks up');

  await confirmMove();

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Covered a delivery');
});

test('removes a rep with a reason', async () => {
  const { fakeApi } = await renderQueueEditor();

  await pressControl('Remove Luis Ortega');
  await pressControl('Left for the day', 'radio');
  await pressControl('Remove');

  expect(fakeApi.getRequests('removeRep')[0]?.body).toEqual({
    store_id: 'store-1',
    rep_id: 'Luis Ortega',
    reason: 'Left for the day',
  });
});
