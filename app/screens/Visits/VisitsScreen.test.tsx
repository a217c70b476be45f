import { screen } from '@testing-library/react-native';

import { buildManager, buildPage, buildStaffedBoard, buildUpDetail } from '@/__tests__/floorFactories';
import { pressControl } from '@/__tests__/interactions';
import { renderApp } from '@/__tests__/renderApp';

test('the Dashboard opens the pending outcomes of all days', async () => {
  const up = buildUpDetail({ state: 'finished', customer_label: 'Mr. Okafor' });
  const { fakeApi } = await renderApp({
    user: buildManager(),
    responses: { getBoard: buildStaffedBoard(), listUps: buildPage([up]) },
  });

  await pressControl(/Pending outcomes/);

  expect(screen.getByRole('button', { name: 'Mr. Okafor' })).toHaveTextContent(/Outcome needed/);
  expect(fakeApi.getRequests('listUps')[0]?.params).toEqual({ store: 'store-1', state: 'finished', cursor: null });
});

test('a day without visits shows the empty state', async () => {
  await renderApp({
    user: buildManager(),
    route: ['Visits'],
    responses: { getBoard: buildStaffedBoard(), listUps: buildPage([]) },
  });

  expect(screen.getByText('No customer was logged on this day.')).toBeOnTheScreen();
});
