import { screen } from '@testing-library/react-native';

import { buildRules, STORE_MANAGER, TIMEZONES } from '@/__tests__/adminFactories';
import { fillField, pressControl, setSwitch } from '@/__tests__/interactions';
import { createRefusal, renderApp, TIMEOUT } from '@/__tests__/renderApp';

import type { FakeResponses } from '../../../dev/fakeApi';

function openRules(responses: FakeResponses = {}) {
  return renderApp({
    user: STORE_MANAGER,
    route: ['Rules'],
    responses: { getRules: buildRules(), listTimezones: TIMEZONES, ...responses },
  });
}

test('Save sends only the changed rules', async () => {
  const { fakeApi } = await openRules({ updateRules: buildRules() });
  await fillField('Time to accept', '30');
  await setSwitch('Appointments use up a turn', true);
  await pressControl(/^Time zone/);
  await pressControl(/Chicago/, 'radio');

  await pressControl('Save');

  expect(fakeApi.getRequests('updateRules').map(({ body }) => body)).toEqual([
    { accept_timeout_s: 30, appointment_consumes_turn: true, timezone: 'America/Chicago' },
  ]);
});

test('after a save, the form has no changes left', async () => {
  const savedRules = buildRules({ accept_timeout_s: 30 });
  const { fakeApi } = await openRules({ updateRules: savedRules });
  await fillField('Time to accept', '30');
  fakeApi.respond({ getRules: savedRules });

  await pressControl('Save');

  expect(screen.getByLabelText('Time to accept')).toHaveDisplayValue('30');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test("the server's range error shows at the field, and the input stays", async () => {
  await openRules({
    updateRules: createRefusal(422, 'invalid_input', 'Invalid', { accept_timeout_s: 'Use 15 or more.' }),
  });
  await fillField('Time to accept', '5');

  await pressControl('Save');

  expect(screen.getByText('Use 15 or more.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time to accept')).toHaveDisplayValue('5');
});

test('text in a number field is refused without a request', async () => {
  const { fakeApi } = await openRules();
  await fillField('Idle alert after', '2 h');

  await pressControl('Save');

  expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('updateRules')).toEqual([]);
});

test("a refetch brings in another manager's edit and keeps the typed one", async () => {
  const { fakeApi } = await openRules({ updateRules: TIMEOUT });
  await fillField('Time to accept', '30');
  fakeApi.respond({ getRules: buildRules({ idle_alert_min: 45 }) });

  await pressControl('Save');

  expect(await screen.findByDisplayValue('45')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time to accept')).toHaveDisplayValue('30');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  expect(screen.getByText('The server took too long to answer. Try again.')).toBeOnTheScreen();
});

test('going back with changes asks first', async () => {
  await openRules();
  await fillField('Time to accept', '30');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Time to accept')).toHaveDisplayValue('30');
});

test('Discard leaves the screen', async () => {
  await openRules();
  await fillField('Time to accept', '30');

  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.queryByLabelText('Time to accept')).toBeNull();
});

test('losing the connection disables Save and keeps the input', async () => {
  const { fakeApi } = await openRules();
  await fillField('Time to accept', '30');
  fakeApi.isUnreachable = true;

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByLabelText('Time to accept')).toHaveDisplayValue('30');
});

test('Retry loads the rules after a timeout', async () => {
  const { fakeApi } = await openRules({ getRules: TIMEOUT });
  fakeApi.respond({ getRules: buildRules() });

  await pressControl('Retry');

  expect(await screen.findByLabelText('Time to accept')).toHaveDisplayValue('60');
});
