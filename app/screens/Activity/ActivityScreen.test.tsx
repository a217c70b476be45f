import { screen } from '@testing-library/react-native';

import type { FakeResponses } from '../../../dev/fakeApi';
import { buildQueueEvent } from '@/__tests__/boardFactories';
import { buildManager, buildPage, buildStaffedBoard } from '@/__tests__/floorFactories';
import { pressControl } from '@/__tests__/interactions';
import { renderApp } from '@/__tests__/renderApp';
import { buildUser } from '@/__tests__/sessionFactories';

function renderActivity(listQueueEvents: FakeResponses['listQueueEvents'], user = buildManager()) {
  jest.setSystemTime(new Date('2027-01-12T03:00:00Z'));
  return renderApp({ user, route: ['Activity'], responses: { getBoard: buildStaffedBoard(), listQueueEvents } });
}

test("tells a rep how another rep's move changed their position", async () => {
  const event = buildQueueEvent({
    kind: 'reorder',
    actor_id: 'manager-1',
    actor_name: 'Jordan Lee',
    rep_id: 'user-2',
    rep_name: 'Luis Ortega',
    reason: 'Covered a delivery',
    position_after: 1,
    viewer_position_before: 1,
    viewer_position_after: 2,
  });

  await renderActivity(buildPage([event]), buildUser());

  expect(screen.getAllByText('Jordan Lee moved Luis Ortega to #1: “Covered a delivery”')[0]).toBeOnTheScreen();
  expect(screen.getByText(/You went from #1 to #2/)).toBeOnTheScreen();
});

test("steps back from the store's date, not the UTC date", async () => {
  const { fakeApi } = await renderActivity(buildPage([]));

  await pressControl('Previous day');

  expect(fakeApi.getRequests('listQueueEvents').map(({ params }) => params.date)).toEqual(['2027-01-11', '2027-01-10']);
});

test('filters by rep', async () => {
  const { fakeApi } = await renderActivity(buildPage([]));

  await pressControl('Rep: All reps');
  await pressControl(/Luis Ortega/, 'radio');

  expect(fakeApi.getRequests('listQueueEvents').at(-1)?.params.rep_id).toBe('Luis Ortega');
});

test('appends the next page', async () => {
  await renderActivity(({ params }) =>
    params.cursor
      ? buildPage([buildQueueEvent({ id: 'event-2', kind: 'check_in' })])
      : buildPage([buildQueueEvent({ kind: 'check_out' })], 'event-1'),
  );

  await pressControl('Load more');

  expect(screen.getByText('Maya Chen checked out')).toBeOnTheScreen();
  expect(screen.getByText('Maya Chen checked in')).toBeOnTheScreen();
});
