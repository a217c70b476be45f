import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { FakeResponses } from '../../../dev/fakeApi';
import type { UpRead } from '@/api/generated';
import { buildQuestion } from '@/__tests__/boardFactories';
import { pressControl, submitResult } from '@/__tests__/interactions';
import { createRefusal, renderApp } from '@/__tests__/renderApp';
import { buildAwaitingBoard, buildFinishedUp, buildRepBoard } from '@/__tests__/repFactories';
import { goOffline, publishBoard } from '@/__tests__/serverActions';
import { buildUser } from '@/__tests__/sessionFactories';

const question_snapshot = [
  buildQuestion({ id: 'quote', label: 'Quote given?', type: 'yes_no', options: [], required: false }),
  buildQuestion({ id: 'price', label: 'Price', type: 'number', options: [], required: false }),
  buildQuestion({ id: 'result' }),
];

function buildUpDetail(overrides: Partial<UpRead> = {}) {
  return { ...buildFinishedUp({ question_snapshot, ...overrides }), assigned_rep_name: 'Maya Chen', answers: [] };
}

function renderForm(responses: FakeResponses = {}) {
  const getBoard = buildAwaitingBoard(buildFinishedUp({ question_snapshot }));
  const submitOutcome = buildFinishedUp({ state: 'outcome_logged', is_sold: false });
  return renderApp({ responses: { getBoard, submitOutcome, ...responses } });
}

test('the required answer and Submit log the outcome', async () => {
  const { fakeApi } = await renderForm();

  await submitResult('Just looking');

  expect(fakeApi.getRequests('submitOutcome').map(({ body }) => body)).toEqual([
    { answers: [{ question_id: 'result', value: 'Just looking' }] },
  ]);
  expect(screen.getByRole('heading', { name: 'Hi, Maya' })).toBeOnTheScreen();
});

test('all three question types are sent as text', async () => {
  const { fakeApi } = await renderForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Yes' }));
  fireEvent.changeText(screen.getByLabelText('Price'), ' 41,250.50 ');

  await submitResult('Sold');

  expect(fakeApi.getRequests('submitOutcome')[0]?.body).toEqual({
    answers: [
      { question_id: 'quote', value: 'yes' },
      { question_id: 'price', value: '41250.50' },
      { question_id: 'result', value: 'Sold' },
    ],
  });
});

test('a sale is confirmed as one', async () => {
  await renderForm({ submitOutcome: buildFinishedUp({ state: 'outcome_logged', is_sold: true }) });

  await submitResult('Sold');

  expect(screen.getByText('Sale logged. Nice work!')).toBeOnTheScreen();
});

test('a missing required answer stops the submission', async () => {
  const { fakeApi } = await renderForm();

  await pressControl('Submit');

  expect(screen.getByText('Answer this to submit.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('submitOutcome')).toHaveLength(0);
});

test.each([
  ['$1,250.50', '1250.50'],
  ['-$ 300', '-300'],
])('the amount %p is sent as %p', async (text, value) => {
  const { fakeApi } = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Price'), text);

  await submitResult('Sold');

  expect(fakeApi.getRequests('submitOutcome')[0]?.body).toEqual({
    answers: [
      { question_id: 'price', value },
      { question_id: 'result', value: 'Sold' },
    ],
  });
});

test.each(['12,5', '1.2.3', 'ten', '$'])('the number %p is refused at its field', async (text) => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Price'), text);

  await submitResult('Sold');

  expect(screen.getByText('Enter a number, such as 1250.50.')).toBeOnTheScreen();
});

test('a second press clears an optional answer', async () => {
  await renderForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Yes' }));

  await userEvent.press(screen.getByRole('radio', { name: 'Yes' }));

  expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
});

test('a half-filled form survives a restart', async () => {
  const { restartApp } = await renderForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Yes' }));

  await restartApp();

  expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
});

test('Skip for now defers the outcome and lists it on Home', async () => {
  const { fakeApi } = await renderForm({ deferOutcome: buildFinishedUp() });

  await pressControl('Skip for now');

  expect(fakeApi.getRequests('deferOutcome')).toHaveLength(1);
  expect(screen.getByText('Pending outcomes')).toBeOnTheScreen();
});

test('a form whose visit a manager cancels says so', async () => {
  const { fakeApi } = await renderForm({ getUp: buildUpDetail({ state: 'cancelled' }) });

  await publishBoard(fakeApi, buildRepBoard({}, { version: 5 }));

  expect(screen.getByText('This visit was cancelled')).toBeOnTheScreen();
});

describe('for a manager', () => {
  function renderManagerForm(responses: FakeResponses = {}) {
    return renderApp({
      user: buildUser({ id: 'manager-1', role: 'store_manager' }),
      route: ['OutcomeForm', { upId: 'up-1' }],
      responses: { getBoard: buildRepBoard(), getUp: buildUpDetail(), ...responses },
    });
  }

  test('a conflict keeps the answers on screen', async () => {
    await renderManagerForm({ submitOutcome: createRefusal(409, 'outcome_already_logged', 'Review it first.') });

    await submitResult('Lost');

    expect(screen.getByText('Review it first.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Lost' })).toBeChecked();
  });

  test("a rep's sale is confirmed without praise", async () => {
    await renderManagerForm({ submitOutcome: buildFinishedUp({ state: 'outcome_logged', is_sold: true }) });

    await submitResult('Sold');

    expect(screen.getByText('Sale logged')).toBeOnTheScreen();
  });

  test('Submit is disabled offline', async () => {
    const { fakeApi } = await renderManagerForm();

    await goOffline(fakeApi);

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });
});
