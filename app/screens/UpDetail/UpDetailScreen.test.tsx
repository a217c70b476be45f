import { screen } from '@testing-library/react-native';

import type { UpDetailRead } from '@/api/generated';
import { buildBoard, buildQuestion } from '@/__tests__/boardFactories';
import { buildManager, buildStaffedBoard, buildUpDetail } from '@/__tests__/floorFactories';
import { pressControl } from '@/__tests__/interactions';
import { renderApp } from '@/__tests__/renderApp';
import { buildUser } from '@/__tests__/sessionFactories';

const LOGGED_UP = buildUpDetail({
  state: 'outcome_logged',
  question_snapshot: [buildQuestion()],
  answers: [{ question_id: 'question-1', value: 'Lost' }],
});

function renderVisit(up: UpDetailRead, { user = buildManager(), board = buildStaffedBoard() } = {}) {
  return renderApp({ user, route: ['UpDetail', { upId: up.id }], responses: { getBoard: board, getUp: up } });
}

test('corrects an outcome with a reason', async () => {
  const { fakeApi } = await renderVisit(LOGGED_UP);

  await pressControl('Correct outcome');
  await pressControl(/Sold/, 'radio');
  await pressControl('Bought later', 'radio');
  await pressControl('Save');

  expect(fakeApi.getRequests('correctOutcome')[0]?.body).toEqual({
    answers: [{ question_id: 'question-1', value: 'Sold' }],
    reason: 'Bought later',
  });
});

test('cancels a visit that has an outcome', async () => {
  const { fakeApi } = await renderVisit(LOGGED_UP);

  await pressControl('Cancel visit');
  await pressControl('Not a customer', 'radio');
  await pressControl('Cancel visit');

  expect(fakeApi.getRequests('cancelUp')[0]?.body).toEqual({ reason: 'Not a customer' });
});

test('suggests the first eligible rep who was not skipped for a reassignment', async () => {
  const { fakeApi } = await renderVisit(buildUpDetail({ skipped_rep_ids: ['Maya Chen'] }));

  await pressControl('Assign to another rep');
  await pressControl('Language', 'radio');
  await pressControl('Assign');

  expect(fakeApi.getRequests('reassignUp')[0]?.body).toEqual({ rep_id: 'Luis Ortega', reason: 'Language' });
});

test('disables a reassignment while no rep is eligible', async () => {
  await renderVisit(buildUpDetail(), { board: buildBoard() });

  await pressControl('Assign to another rep');

  expect(screen.getByText('No rep can take a customer right now.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
});

test('a rep cannot correct or cancel their own visit', async () => {
  await renderVisit(LOGGED_UP, { user: buildUser() });

  expect(screen.getByText('Result')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Correct outcome|Cancel visit/ })).not.toBeOnTheScreen();
});
