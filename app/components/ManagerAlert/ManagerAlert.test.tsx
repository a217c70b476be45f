import { screen } from '@testing-library/react-native';

import { playSound } from '@/device/sound';
import { buildUp } from '@/__tests__/boardFactories';
import { buildManager, buildStaffedBoard } from '@/__tests__/floorFactories';
import { pressControl } from '@/__tests__/interactions';
import { advanceTime, renderApp } from '@/__tests__/renderApp';
import { waitForPoll } from '@/__tests__/serverActions';

jest.mock('@/device/sound');

const SKIPPED_UP = buildUp({ needs_manager: true, skipped_rep_ids: ['Maya Chen'] });

function renderAlert(user = buildManager()) {
  return renderApp({
    user,
    route: ['Account'],
    responses: { getBoard: buildStaffedBoard({ ups: [SKIPPED_UP] }), offerUpAgain: buildUp() },
  });
}

test('shows on a screen other than the Dashboard', async () => {
  await renderAlert();

  expect(screen.getByRole('alert', { name: 'A customer needs you' })).toBeOnTheScreen();
});

test('repeats its sound', async () => {
  await renderAlert();

  await advanceTime(20_000);

  expect(playSound).toHaveBeenCalledTimes(3);
});

test('stays on screen without sound after Silence', async () => {
  await renderAlert();

  await pressControl('Silence the alert');
  await advanceTime(20_000);

  expect(playSound).toHaveBeenCalledTimes(1);
  expect(screen.getByText('A customer needs you')).toBeOnTheScreen();
});

test('sounds again for another up after Silence', async () => {
  const { fakeApi } = await renderAlert();
  await pressControl('Silence the alert');
  fakeApi.respond({ getBoard: buildStaffedBoard({ version: 2, ups: [SKIPPED_UP, { ...SKIPPED_UP, id: 'up-2' }] }) });

  await waitForPoll();

  expect(playSound).toHaveBeenCalledTimes(2);
});

test('ends after Offer again', async () => {
  const { fakeApi } = await renderAlert();
  await pressControl('Review');
  fakeApi.respond({ getBoard: buildStaffedBoard({ version: 2 }) });

  await pressControl('Offer again');

  expect(fakeApi.getRequests('offerUpAgain')).toHaveLength(1);
  expect(screen.queryByText('A customer needs you')).not.toBeOnTheScreen();
});

test('does not alert a regional manager', async () => {
  await renderAlert(buildManager({ role: 'regional' }));

  expect(screen.queryByText('A customer needs you')).not.toBeOnTheScreen();
});
