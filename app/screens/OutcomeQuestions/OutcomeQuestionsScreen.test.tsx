import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildStoreQuestion, STORE_MANAGER } from '@/__tests__/adminFactories';
import { fillField, pressControl, setSwitch } from '@/__tests__/interactions';
import { advanceTime, createRefusal, renderApp, TIMEOUT } from '@/__tests__/renderApp';

import type { FakeResponses } from '../../../dev/fakeApi';

const RESULT = buildStoreQuestion();
const QUOTE = buildStoreQuestion({
  id: 'question-2',
  label: 'Quote given?',
  type: 'yes_no',
  options: [],
  required: false,
  counts_as_sold_value: null,
});

function openQuestions(responses: FakeResponses = {}) {
  return renderApp({
    user: STORE_MANAGER,
    route: ['OutcomeQuestions'],
    responses: { listQuestions: [QUOTE, RESULT], createQuestion: QUOTE, updateQuestion: QUOTE, ...responses },
  });
}

async function moveResultUp() {
  fireEvent(screen.getByLabelText('Reorder Result'), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  await advanceTime(100);
}

test('the preview shows only active questions', async () => {
  await openQuestions({ listQuestions: [{ ...QUOTE, active: false }, RESULT] });

  expect(screen.getByRole('radio', { name: 'Sold' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Yes' })).toBeNull();
});

test('a new choice question is sent without its blank answers', async () => {
  const { fakeApi } = await openQuestions();
  await pressControl('Add question');
  await fillField('Question', 'Payment');
  await pressControl('Choice', 'radio');
  await fillField('Answer 1', 'Cash');
  await fillField('Answer 2', 'Loan');
  await pressControl('Add answer');
  await setSwitch('Required', true);

  await pressControl('Save');

  expect(fakeApi.getRequests('createQuestion')[0]?.body).toEqual({
    label: 'Payment',
    type: 'single_choice',
    options: ['Cash', 'Loan'],
    required: true,
    counts_as_sold_value: null,
    active: true,
  });
});

test('renaming the sold answer keeps it as the sold answer', async () => {
  const { fakeApi } = await openQuestions();
  await pressControl(/Decides sold/);
  await fillField('Answer 1', 'Won');

  await pressControl('Save');

  expect(fakeApi.getRequests('updateQuestion')[0]?.body).toMatchObject({ counts_as_sold_value: 'Won' });
});

test('choosing a sold answer makes the question required', async () => {
  const { fakeApi } = await openQuestions();
  await pressControl(/Yes \/ no/);
  await pressControl(/^Counts as sold/);
  // The preview, behind the panel, has a Yes too.
  fireEvent.press(within(screen.getByLabelText('Edit question')).getByRole('radio', { name: 'Yes' }));

  await pressControl('Save');

  expect(fakeApi.getRequests('updateQuestion')[0]?.body).toMatchObject({ counts_as_sold_value: 'yes', required: true });
});

test('a question can be saved again after an error at its answers', async () => {
  const refusal = createRefusal(422, 'invalid_input', 'Invalid', { options: 'Each answer must be different.' });
  const { fakeApi } = await openQuestions({ updateQuestion: refusal });
  await pressControl(/Decides sold/);
  await fillField('Answer 2', 'Sold');
  await pressControl('Save');
  expect(screen.getByText('Each answer must be different.')).toBeOnTheScreen();

  await fillField('Answer 2', 'Deposit');
  await pressControl('Save');

  expect(fakeApi.getRequests('updateQuestion')).toHaveLength(2);
});

test('closing the panel with typed text asks first', async () => {
  await openQuestions();
  await pressControl('Add question');
  await fillField('Question', 'Payment');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Move up saves the new order', async () => {
  const { fakeApi } = await openQuestions({ reorderQuestions: undefined });

  await moveResultUp();

  expect(fakeApi.getRequests('reorderQuestions')[0]?.body).toEqual({ question_ids: ['question-1', 'question-2'] });
});

test('a failed reorder restores the order and says so', async () => {
  const { fakeApi } = await openQuestions({ reorderQuestions: TIMEOUT });
  fakeApi.respond({ listQuestions: TIMEOUT });

  await moveResultUp();

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Yes');
  expect(await screen.findByText("The order wasn't saved")).toBeOnTheScreen();
});
