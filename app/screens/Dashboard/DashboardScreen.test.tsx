import { screen } from '@testing-library/react-native';

import type { BoardRead } from '@/api/generated';
import { buildBoard, buildBoardRep, buildUp, getTimestamp } from '@/__tests__/boardFactories';
import { buildManager, buildStaffedBoard } from '@/__tests__/floorFactories';
import { pressControl } from '@/__tests__/interactions';
import { advanceTime, renderApp, TIMEOUT } from '@/__tests__/renderApp';
import { waitForPoll } from '@/__tests__/serverActions';
import { buildStore } from '@/__tests__/sessionFactories';

const WAITING_APPOINTMENT = buildUp({ visit_type: 'appointment', reserved_rep_id: 'Luis Ortega' });

function renderDashboard(board: BoardRead, user = buildManager()) {
  return renderApp({ user, responses: { getBoard: board, sendUpToRotation: buildUp(), markUpUnserved: buildUp() } });
}

test('shows the empty state while every rep is off', async () => {
  await renderDashboard(buildBoard({ reps: [buildBoardRep({ state: 'off', queue_position: null })] }));

  expect(screen.getByText('No reps on the floor – customers cannot be assigned.')).toBeOnTheScreen();
});

test('leads a store without reps to Users & stores', async () => {
  await renderDashboard(buildBoard());

  await pressControl('Add reps');

  expect(screen.getByRole('heading', { name: /Users|Reps/ })).toBeOnTheScreen();
});

test('shows the five groups', async () => {
  await renderDashboard(buildStaffedBoard());

  for (const name of ['Available', 'With customer', 'Awaiting outcome', 'On break', 'Off']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('highlights a rep as idle when idle_threshold_at passes, without a board change', async () => {
  await renderDashboard(buildBoard({ reps: [buildBoardRep({ idle_threshold_at: getTimestamp(3) })] }));
  expect(screen.queryByText('Idle')).not.toBeOnTheScreen();

  await advanceTime(4_000);

  expect(screen.getByText('Idle')).toBeOnTheScreen();
});

test('counts down a pending up in the queue', async () => {
  const rep = buildBoardRep({ state: 'pending_accept', accept_deadline_at: getTimestamp(60) });
  await renderDashboard(buildBoard({ reps: [rep] }));

  await advanceTime(15_000);

  expect(screen.getByRole('button', { name: 'Maya Chen' })).toHaveTextContent(/4[45] s/);
});

test('lists a rep who holds a turn in the queue and in their own group', async () => {
  await renderDashboard(buildBoard({ reps: [buildBoardRep({ state: 'with_customer', is_turn_held: true })] }));

  expect(screen.getAllByText('Maya Chen')).toHaveLength(2);
  expect(screen.getByText('Turn held')).toBeOnTheScreen();
});

test('marks a blocked rep', async () => {
  await renderDashboard(buildBoard({ reps: [buildBoardRep({ is_blocked: true })] }));

  expect(screen.getByText('Outcome needed')).toBeOnTheScreen();
});

test('hides the store picker from a user with one store', async () => {
  await renderDashboard(buildStaffedBoard());

  expect(screen.queryByRole('button', { name: /^Store:/ })).not.toBeOnTheScreen();
});

test('shows the board of the picked store', async () => {
  await renderApp({
    user: buildManager(),
    responses: {
      listStores: [buildStore(), buildStore({ id: 'store-2', name: 'Riverside RV' })],
      getBoard: ({ params }) =>
        params.store === 'store-1'
          ? buildStaffedBoard()
          : buildBoard({ store_id: 'store-2', reps: [buildBoardRep({ display_name: 'Omar Haddad' })] }),
    },
  });

  await pressControl(/^Store:/);
  await pressControl(/Riverside RV/, 'radio');

  expect(screen.getByText('Omar Haddad')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Chen')).not.toBeOnTheScreen();
});

test('retries a board that timed out', async () => {
  const { fakeApi } = await renderApp({ user: buildManager(), responses: { getBoard: TIMEOUT } });
  fakeApi.respond({ getBoard: buildStaffedBoard() });

  await pressControl('Retry');

  expect(screen.getByText('Maya Chen')).toBeOnTheScreen();
});

test('keeps the last board and disables editing while offline', async () => {
  const { fakeApi } = await renderDashboard(buildStaffedBoard());
  fakeApi.isUnreachable = true;

  await waitForPoll();

  expect(screen.getByText('Offline – not in rotation updates')).toBeOnTheScreen();
  expect(screen.getByText('Maya Chen')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reorder Maya Chen' })).not.toBeOnTheScreen();
});

test('gives a regional manager no floor actions', async () => {
  await renderDashboard(buildStaffedBoard({ ups: [WAITING_APPOINTMENT] }), buildManager({ role: 'regional' }));

  await pressControl('Review');

  expect(screen.getByText('Appointment for Luis Ortega')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Reorder|Edit|Send to rotation|Log customer/ })).not.toBeOnTheScreen();
});

test('sends a waiting appointment to the rotation', async () => {
  const { fakeApi } = await renderDashboard(buildStaffedBoard({ ups: [WAITING_APPOINTMENT] }));

  await pressControl('Review');
  await pressControl('Send to rotation');

  expect(fakeApi.getRequests('sendUpToRotation')[0]?.pathParams).toEqual({ up_id: 'up-1' });
});

test('marks a waiting customer as left only after a confirmation', async () => {
  const { fakeApi } = await renderDashboard(buildStaffedBoard({ ups: [WAITING_APPOINTMENT] }));
  await pressControl('Review');
  await pressControl('Customer left');
  expect(fakeApi.getRequests('markUpUnserved')).toHaveLength(0);

  await pressControl('Mark as left');

  expect(fakeApi.getRequests('markUpUnserved')).toHaveLength(1);
});

test('closes the review panel when no customer waits', async () => {
  const { fakeApi } = await renderDashboard(buildStaffedBoard({ ups: [WAITING_APPOINTMENT] }));
  await pressControl('Review');
  fakeApi.respond({ getBoard: buildStaffedBoard({ version: 2 }) });

  await waitForPoll();

  expect(screen.queryByText(/customers? waiting/)).not.toBeOnTheScreen();
});
