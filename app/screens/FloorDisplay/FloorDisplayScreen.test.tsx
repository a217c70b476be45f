import { fireEvent, screen } from '@testing-library/react-native';

import { keepScreenAwake } from '@/device/keepAwake';
import { playSound } from '@/device/sound';
import { buildBoardRep, getTimestamp } from '@/__tests__/boardFactories';
import { buildQueue, buildStaffedBoard } from '@/__tests__/floorFactories';
import { pressControl } from '@/__tests__/interactions';
import { advanceTime, renderApp } from '@/__tests__/renderApp';
import { waitForPoll } from '@/__tests__/serverActions';
import { buildUser } from '@/__tests__/sessionFactories';

jest.mock('@/device/sound');
jest.mock('@/device/keepAwake');

const OFFER_BOARD = buildStaffedBoard({
  version: 2,
  reps: [buildBoardRep({ state: 'pending_accept', accept_deadline_at: getTimestamp(60) })],
});

function renderDisplay(board = buildStaffedBoard()) {
  return renderApp({ user: buildUser({ role: 'display' }), responses: { getBoard: board } });
}

test('keeps the screen awake', async () => {
  await renderDisplay();

  expect(keepScreenAwake).toHaveBeenCalledTimes(1);
});

test('chimes once for a new offer', async () => {
  const { fakeApi } = await renderDisplay();
  fakeApi.respond({ getBoard: OFFER_BOARD });
  await waitForPoll();

  fakeApi.respond({ getBoard: { ...OFFER_BOARD, version: 3 } });
  await waitForPoll();

  expect(screen.getByText('Up now')).toBeOnTheScreen();
  expect(jest.mocked(playSound).mock.calls).toEqual([['chime']]);
});

test('chimes for a customer who has to wait', async () => {
  const { fakeApi } = await renderDisplay();
  fakeApi.respond({ getBoard: buildStaffedBoard({ version: 2, waiting_count: 1 }) });

  await waitForPoll();

  expect(playSound).toHaveBeenCalledWith('chime');
});

test('is silent for an offer that was pending at startup', async () => {
  await renderDisplay(OFFER_BOARD);

  await waitForPoll();

  expect(playSound).not.toHaveBeenCalled();
});

test('pages through reps who do not fit', async () => {
  jest.setSystemTime(0);
  await renderDisplay(buildStaffedBoard({ reps: buildQueue(['Maya Chen', 'Luis Ortega', 'Dana Brooks']) }));
  fireEvent(screen.getByLabelText('Queue'), 'layout', { nativeEvent: { layout: { height: 160 } } });
  expect(screen.queryByText('Dana Brooks')).not.toBeOnTheScreen();

  await advanceTime(8_000);

  expect(screen.getByText('Dana Brooks')).toBeOnTheScreen();
});

test('says that it is offline until the server answers again', async () => {
  const { fakeApi } = await renderDisplay();
  fakeApi.isUnreachable = true;
  await waitForPoll();
  expect(screen.getByText(/^Offline since/)).toBeOnTheScreen();

  fakeApi.isUnreachable = false;
  await waitForPoll();

  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});

test('signs out after a confirmation', async () => {
  await renderDisplay();

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(screen.getByLabelText('E-mail or username')).toBeOnTheScreen();
});
