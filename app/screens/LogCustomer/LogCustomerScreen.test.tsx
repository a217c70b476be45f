import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeApi, FakeResponses } from '../../../dev/fakeApi';
import type { UpCreate } from '@/api/generated';
import { buildBoardRep, buildUp, getTimestamp } from '@/__tests__/boardFactories';
import { buildManager, buildPage, buildStaffedBoard, buildUpDetail } from '@/__tests__/floorFactories';
import { pressControl } from '@/__tests__/interactions';
import { advanceTime, createRefusal, navigateTo, renderApp, TIMEOUT } from '@/__tests__/renderApp';
import { waitForPoll } from '@/__tests__/serverActions';

const OFFERED_UP = buildUp({ state: 'pending', assigned_rep_id: 'Maya Chen', accept_deadline_at: getTimestamp(60) });

function renderLogCustomer(responses?: FakeResponses) {
  return renderApp({
    user: buildManager(),
    route: ['Tabs', { screen: 'LogCustomer' }],
    responses: { getBoard: buildStaffedBoard(), createUp: OFFERED_UP, ...responses },
  });
}

function listSentUps(fakeApi: FakeApi): UpCreate[] {
  return fakeApi.getRequests('createUp').map((request) => request.body as UpCreate);
}

test('Save alone logs a walk-in and names its rep', async () => {
  const { fakeApi } = await renderLogCustomer();

  await pressControl('Save');

  expect(listSentUps(fakeApi)).toEqual([{ id: expect.any(String), store_id: 'store-1', visit_type: 'walk_in' }]);
  expect(screen.getByRole('status')).toHaveTextContent('Walk-in assigned toMaya Chen');
});

test('the result follows the up to the next rep', async () => {
  const { fakeApi } = await renderLogCustomer();
  await pressControl('Save');
  fakeApi.respond({
    getBoard: buildStaffedBoard({ version: 2 }),
    getUp: buildUpDetail({ ...OFFERED_UP, assigned_rep_id: 'Luis Ortega' }),
  });

  await waitForPoll();

  expect(screen.getByRole('status')).toHaveTextContent(/Luis Ortega/);
});

test('an appointment requires a rep', async () => {
  const { fakeApi } = await renderLogCustomer();

  await pressControl(/Appointment/, 'radio');
  await pressControl('Save');

  expect(screen.getByText('Choose the rep that this appointment belongs to.')).toBeOnTheScreen();
  expect(listSentUps(fakeApi)).toEqual([]);
});

test('a waiting appointment says why and offers the alternatives', async () => {
  await renderLogCustomer({
    getBoard: buildStaffedBoard({ reps: [buildBoardRep({ state: 'break', queue_position: null })] }),
    createUp: buildUp({ visit_type: 'appointment', reserved_rep_id: 'user-1' }),
  });

  await pressControl(/Appointment/, 'radio');
  await pressControl(/^Appointment with/);
  await pressControl('Maya Chen', 'radio');
  await pressControl('Save');

  expect(screen.getByRole('status')).toHaveTextContent(/The customer is waiting.*Maya Chen is on a break/s);
  expect(screen.getByRole('button', { name: 'Assign to another rep' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Send to rotation' })).toBeEnabled();
});

test('a be-back links the visit that the search found', async () => {
  const earlierVisit = buildUpDetail({ id: 'up-0', customer_label: 'Mr. Okafor', state: 'outcome_logged' });
  const { fakeApi } = await renderLogCustomer({
    listUps: ({ params }) => buildPage(params.search === 'okafor' ? [earlierVisit] : []),
  });

  await pressControl(/Be-back/, 'radio');
  await pressControl(/^Earlier visit/);
  fireEvent.changeText(screen.getByLabelText('Search names and notes'), ' okafor ');
  await advanceTime(500);
  await advanceTime(100);
  await pressControl(/Mr. Okafor/);
  await pressControl('Save');

  expect(listSentUps(fakeApi)[0]).toMatchObject({ visit_type: 'be_back', original_up_id: 'up-0' });
});

test('a retry after a timeout sends the same id', async () => {
  const { fakeApi } = await renderLogCustomer({ createUp: TIMEOUT });
  await pressControl('Save');

  await pressControl('Retry');

  const [firstUp, secondUp] = listSentUps(fakeApi);
  expect(secondUp).toEqual(firstUp);
});

test('a different customer after a timeout gets a new id', async () => {
  const { fakeApi } = await renderLogCustomer({ createUp: TIMEOUT });
  await pressControl('Save');

  await pressControl('Log a different customer');
  await pressControl('Save');

  expect(new Set(listSentUps(fakeApi).map((up) => up.id)).size).toBe(2);
});

test('the board confirms a save whose response was lost', async () => {
  const { fakeApi } = await renderLogCustomer({ createUp: TIMEOUT });
  await pressControl('Save');
  const savedUp = { ...OFFERED_UP, id: listSentUps(fakeApi)[0]?.id ?? '' };
  fakeApi.respond({ getBoard: buildStaffedBoard({ version: 2, ups: [savedUp] }) });

  await waitForPoll();

  expect(screen.getByRole('status')).toHaveTextContent(/Maya Chen/);
});

test('the next customer gets a new id and no text of the previous one', async () => {
  const { fakeApi } = await renderLogCustomer();
  fireEvent.changeText(screen.getByLabelText('Customer (optional)'), 'Red jacket');
  await pressControl('Save');

  await pressControl('Log another customer');
  await pressControl('Save');

  const [firstUp, secondUp] = listSentUps(fakeApi);
  expect(secondUp).toEqual({
    id: expect.not.stringMatching(`${firstUp?.id}`),
    store_id: 'store-1',
    visit_type: 'walk_in',
  });
});

test('the tab reopens on the form after a save', async () => {
  await renderLogCustomer();
  await pressControl('Save');

  await pressControl('View dashboard');
  await navigateTo('Tabs', { screen: 'LogCustomer' });

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a refusal shows the server message and keeps the input', async () => {
  await renderLogCustomer({ createUp: createRefusal(409, 'store_inactive', 'This store has been deactivated.') });
  fireEvent.changeText(screen.getByLabelText('Customer (optional)'), 'Red jacket');

  await pressControl('Save');

  expect(screen.getByText('This store has been deactivated.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Customer (optional)')).toHaveDisplayValue('Red jacket');
});

test('Save is disabled while offline', async () => {
  const { fakeApi } = await renderLogCustomer();
  fakeApi.isUnreachable = true;

  await waitForPoll();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a save that completes on another tab shows its result instead of the filled form', async () => {
  let sendResponse = (): void => {};
  await renderLogCustomer({ createUp: () => new Promise((resolve) => (sendResponse = () => resolve(OFFERED_UP))) });
  await pressControl('Save');
  await navigateTo('Tabs', { screen: 'Dashboard' });

  sendResponse();
  await advanceTime(100);
  await navigateTo('Tabs', { screen: 'LogCustomer' });

  expect(screen.getByRole('status')).toHaveTextContent('Walk-in assigned toMaya Chen');
});
