import { screen } from '@testing-library/react-native';

import { buildBoard } from '@/__tests__/boardFactories';
import { advanceTime, renderApp } from '@/__tests__/renderApp';
import { buildRepBoard, OUT_OF_QUEUE } from '@/__tests__/repFactories';
import { publishBoard } from '@/__tests__/serverActions';
import { buildStore, buildUser } from '@/__tests__/sessionFactories';

test('a rep who is promoted while signed in gets the manager tabs', async () => {
  const { fakeApi } = await renderApp({ responses: { getBoard: buildRepBoard() } });

  fakeApi.respond({ getCurrentUser: buildUser({ role: 'store_manager' }) });
  await publishBoard(fakeApi, buildBoard({ reps: [] }));

  expect(await screen.findByLabelText('Manage')).toBeOnTheScreen();
});

test('a rep whose only store is deactivated cannot check in', async () => {
  const { fakeApi } = await renderApp({ responses: { getBoard: buildRepBoard() } });

  fakeApi.respond({ listStores: [buildStore({ active: false })] });
  await publishBoard(fakeApi, buildRepBoard({ ...OUT_OF_QUEUE, state: 'off' }));

  expect(await screen.findByText("You're not at a store yet")).toBeOnTheScreen();
});

test('a change that leaves the board unchanged appears within 5 minutes', async () => {
  const { fakeApi } = await renderApp({ responses: { getBoard: buildRepBoard() } });

  fakeApi.respond({ listStores: [buildStore({ name: 'Lakeside RV' })] });
  await advanceTime(301_000);

  expect(screen.getByText('Lakeside RV')).toBeOnTheScreen();
});
