import { screen } from '@testing-library/react-native';

import type { FakeApi, RecordedRequest } from '../../../dev/fakeApi';
import { pressControl, submitResult } from '@/__tests__/interactions';
import { advanceTime, createRefusal, renderApp, TIMEOUT } from '@/__tests__/renderApp';
import { buildFinishedUp, buildRepBoard } from '@/__tests__/repFactories';
import { goOffline, goOnline } from '@/__tests__/serverActions';
import { signInAs, signOutRep } from '@/__tests__/sessionActions';
import { buildSession, buildUser } from '@/__tests__/sessionFactories';

const CANCELLED = createRefusal(409, 'up_cancelled', 'A manager cancelled this visit.');

function confirmOutcome({ pathParams }: RecordedRequest) {
  return buildFinishedUp({ id: pathParams.up_id, state: 'outcome_logged' });
}

function listSentUpIds(fakeApi: FakeApi) {
  return fakeApi.getRequests('submitOutcome').map(({ pathParams }) => pathParams.up_id);
}

function renderPendingOutcomes() {
  const pending_outcomes = ['Okafor', 'Henderson'].map((name) => buildFinishedUp({ id: name, customer_label: name }));
  return renderApp({ responses: { getBoard: buildRepBoard({}, { pending_outcomes }), submitOutcome: confirmOutcome } });
}

async function queueOfflineOutcomes(...customerLabels: string[]) {
  const app = await renderPendingOutcomes();
  await goOffline(app.fakeApi);
  for (const label of customerLabels) {
    await pressControl(new RegExp(label));
    await submitResult('Sold');
  }
  return app;
}

test('an outcome submitted offline still waits after a restart', async () => {
  const { restartApp } = await queueOfflineOutcomes('Okafor');

  await restartApp();

  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('outcomes are sent once each, in the order of submission', async () => {
  const { fakeApi } = await queueOfflineOutcomes('Henderson', 'Okafor');

  await goOnline(fakeApi);
  await advanceTime(10_000);

  expect(listSentUpIds(fakeApi)).toEqual(['Henderson', 'Okafor']);
  expect(screen.queryByText('Waiting to send')).toBeNull();
});

test('an outcome whose response is lost is resent', async () => {
  const { fakeApi } = await renderPendingOutcomes();
  fakeApi.respond({ submitOutcome: TIMEOUT });
  await pressControl(/Okafor/);
  await submitResult('Sold');
  fakeApi.respond({ submitOutcome: confirmOutcome });
  fakeApi.requests.length = 0;

  await advanceTime(5_100);

  expect(listSentUpIds(fakeApi)).toEqual(['Okafor']);
  expect(screen.queryByText('Waiting to send')).toBeNull();
});

test('a server error keeps later outcomes behind the failed one', async () => {
  const { fakeApi } = await queueOfflineOutcomes('Henderson', 'Okafor');
  fakeApi.respond({ submitOutcome: createRefusal(503, 'unavailable', 'Try again.') });

  await goOnline(fakeApi);

  expect(listSentUpIds(fakeApi)).toEqual(['Henderson']);
  expect(screen.getAllByText('Waiting to send')).toHaveLength(2);
});

test('an outcome survives the expiry of the access token', async () => {
  const { fakeApi } = await queueOfflineOutcomes('Okafor');
  const unauthorized = createRefusal(401, 'unauthenticated', 'Sign in again.');
  fakeApi.respond({
    submitOutcome: (request) =>
      request.headers.Authorization === 'Bearer access-2' ? confirmOutcome(request) : unauthorized,
    refreshSession: buildSession({ access_token: 'access-2', refresh_token: 'refresh-2' }),
  });

  await goOnline(fakeApi);

  expect(screen.queryByText(/Waiting to send|Not saved/)).toBeNull();
});

describe('a refused outcome', () => {
  test('it stays visible and does not block the next', async () => {
    const { fakeApi } = await queueOfflineOutcomes('Henderson', 'Okafor');
    fakeApi.respond({
      submitOutcome: (request) => (request.pathParams.up_id === 'Henderson' ? CANCELLED : confirmOutcome(request)),
    });

    await goOnline(fakeApi);
    await advanceTime(10_000);

    expect(listSentUpIds(fakeApi)).toEqual(['Henderson', 'Okafor']);
    expect(screen.getByText('A manager cancelled this visit.')).toBeOnTheScreen();
  });

  test('it can be corrected', async () => {
    const { fakeApi } = await queueOfflineOutcomes('Okafor');
    fakeApi.respond({ submitOutcome: createRefusal(422, 'invalid_input', 'Choose another answer.') });
    await goOnline(fakeApi);
    fakeApi.respond({ submitOutcome: confirmOutcome });

    await pressControl(/Okafor/);
    await submitResult('Lost');

    expect(fakeApi.getRequests('submitOutcome')[1]?.body).toEqual({
      answers: [{ question_id: 'question-1', value: 'Lost' }],
    });
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  test('it can be discarded after its visit has left the board', async () => {
    const { fakeApi } = await queueOfflineOutcomes('Okafor');
    fakeApi.respond({ submitOutcome: CANCELLED, getBoard: buildRepBoard() });
    await goOnline(fakeApi);

    await pressControl(/Okafor/);
    await pressControl('Discard these answers');

    expect(screen.queryByText('Pending outcomes')).toBeNull();
  });
});

describe('after sign-out', () => {
  async function signOutWithQueuedOutcome() {
    const { fakeApi } = await queueOfflineOutcomes('Okafor');
    await signOutRep();
    await goOnline(fakeApi);
    return fakeApi;
  }

  test('the outcome is sent when its user signs in again', async () => {
    const fakeApi = await signOutWithQueuedOutcome();

    await signInAs(fakeApi, buildUser());

    expect(listSentUpIds(fakeApi)).toEqual(['Okafor']);
  });

  test('another user neither sees nor sends it', async () => {
    const fakeApi = await signOutWithQueuedOutcome();
    fakeApi.respond({ getBoard: buildRepBoard({ user_id: 'user-2' }) });

    await signInAs(fakeApi, buildUser({ id: 'user-2', display_name: 'Luis Ortega' }));
    await advanceTime(10_000);

    expect(screen.getByText("You're next")).toBeOnTheScreen();
    expect(screen.queryByText(/Okafor/)).toBeNull();
    expect(listSentUpIds(fakeApi)).toEqual([]);
  });
});
