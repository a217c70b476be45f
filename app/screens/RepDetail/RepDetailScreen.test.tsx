import { screen } from '@testing-library/react-native';

import type { FakeResponses } from '../../../dev/fakeApi';
import type { BoardRepRead } from '@/api/generated';
import { buildBoard, buildBoardRep, buildQuestion } from '@/__tests__/boardFactories';
import { buildManager, buildPage, buildRepResults, buildResultCounts, buildUpDetail } from '@/__tests__/floorFactories';
import { pressControl } from '@/__tests__/interactions';
import { createRefusal, renderApp } from '@/__tests__/renderApp';
import { waitForPoll } from '@/__tests__/serverActions';

const RESULTS = buildRepResults({
  day: buildResultCounts({ sold_count: 1, outcome_count: 4, closing_percentage: 25, pending_outcome_count: 2 }),
});

function buildResponses(rep: Partial<BoardRepRead> = {}): FakeResponses {
  return { getBoard: buildBoard({ reps: [buildBoardRep(rep)] }), getRepResults: RESULTS, listUps: buildPage([]) };
}

function renderRepDetail(responses: FakeResponses, user = buildManager()) {
  return renderApp({ user, route: ['RepDetail', { repId: 'user-1' }], responses });
}

test('shows the closing percentage with its counts', async () => {
  await renderRepDetail(buildResponses());

  expect(screen.getByText('25.0%')).toBeOnTheScreen();
  expect(screen.getByText('1 of 4 sold 2 pending')).toBeOnTheScreen();
});

test('shows that a pending outcome blocks a rep in the queue', async () => {
  await renderRepDetail(buildResponses({ queue_position: 1, is_blocked: true }));

  expect(screen.getByText('Outcome needed · #1 in the queue')).toBeOnTheScreen();
});

test('shows a dash for a period without outcomes', async () => {
  await renderRepDetail(buildResponses());

  expect(screen.getAllByText('—')).toHaveLength(2);
});

test('lists a visit with its store time and result', async () => {
  const visit = buildUpDetail({
    state: 'outcome_logged',
    customer_label: 'Mr. Okafor',
    created_at: '2027-01-11T22:14:00Z',
    question_snapshot: [buildQuestion()],
    answers: [{ question_id: 'question-1', value: 'Coming back' }],
  });
  await renderRepDetail({ ...buildResponses(), listUps: ({ params }) => buildPage(params.date ? [visit] : []) });

  expect(screen.getByRole('button', { name: 'Mr. Okafor' })).toHaveTextContent(/2:14\sPM.*Coming back/);
});

test('reloads the figures when the board changes', async () => {
  const { fakeApi } = await renderRepDetail(buildResponses());
  fakeApi.respond({
    getBoard: buildBoard({ version: 2 }),
    getRepResults: buildRepResults({ day: buildResultCounts({ closing_percentage: 40 }) }),
  });

  await waitForPoll();

  expect(screen.getByText('40.0%')).toBeOnTheScreen();
});

test.each([
  ['off', 'Check in', 'checkIn'],
  ['break', 'End break', 'checkIn'],
  ['available', 'Start break', 'takeBreak'],
  ['available', 'Check out', 'checkOut'],
  ['pending_accept', 'Accept customer', 'acceptUp'],
  ['with_customer', 'Finish with customer', 'finishUp'],
] as const)('for a rep who is %s, "%s" calls %s with the rep id', async (state, label, endpointName) => {
  const { fakeApi } = await renderRepDetail(buildResponses({ state, current_up_id: 'up-1' }));

  await pressControl(label);

  expect(fakeApi.getRequests(endpointName)[0]?.body).toMatchObject({ rep_id: 'user-1' });
});

test('shows the message of a refused action', async () => {
  await renderRepDetail({
    ...buildResponses({ state: 'pending_accept', current_up_id: 'up-1' }),
    acceptUp: createRefusal(409, 'up_not_assigned', 'This customer has gone to another rep.'),
  });

  await pressControl('Accept customer');

  expect(screen.getByText('This customer has gone to another rep.')).toBeOnTheScreen();
});

test('a regional manager cannot act for the rep', async () => {
  await renderRepDetail(buildResponses(), buildManager({ role: 'regional' }));

  expect(screen.queryByRole('button', { name: /Check out|Remove/ })).not.toBeOnTheScreen();
});

test('My results shows the signed-in rep', async () => {
  const { fakeApi } = await renderApp({ route: ['Tabs', { screen: 'MyResults' }], responses: buildResponses() });

  expect(screen.getByText('25.0%')).toBeOnTheScreen();
  expect(fakeApi.getRequests('getRepResults')[0]?.pathParams).toEqual({ rep_id: 'user-1' });
});
