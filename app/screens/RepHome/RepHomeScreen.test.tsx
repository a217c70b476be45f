import { screen, userEvent } from '@testing-library/react-native';

import {
  getNotificationPermission,
  openNotificationSettings,
  requestNotificationPermission,
} from '@/device/notifications';
import { unlockAudio } from '@/device/sound';
import { buildBoard, buildBoardRep, buildUp } from '@/__tests__/boardFactories';
import { pressControl } from '@/__tests__/interactions';
import { advanceTime, createRefusal, renderApp, TIMEOUT } from '@/__tests__/renderApp';
import {
  buildAcceptedUp,
  buildFinishedUp,
  buildOnDeckBoard,
  buildPendingBoard,
  buildPendingUp,
  buildRepBoard,
  OUT_OF_QUEUE,
} from '@/__tests__/repFactories';
import { goOffline, publishBoard } from '@/__tests__/serverActions';
import { buildStore } from '@/__tests__/sessionFactories';

jest.mock('@/device/notifications');
jest.mock('@/device/sound');

const REP_STATUS = { user_id: 'user-1', store_id: 'store-1', state: 'available', queue_position: 1 } as const;
const TWO_STORES = [buildStore(), buildStore({ id: 'store-2', name: 'Lakeside RV' })];

const buildOffBoard = () => buildRepBoard({ ...OUT_OF_QUEUE, state: 'off' });

beforeEach(() => {
  jest.mocked(getNotificationPermission).mockResolvedValue('granted');
  jest.mocked(requestNotificationPermission).mockResolvedValue('granted');
});

describe('status', () => {
  test('a rep in the queue sees their position and the customers ahead', async () => {
    await renderApp({ responses: { getBoard: buildOnDeckBoard() } });

    expect(screen.getByText('#2')).toBeOnTheScreen();
    expect(screen.getByText('1 customer ahead of you')).toBeOnTheScreen();
  });

  test("today's closing percentage comes with its counts", async () => {
    const results = {
      traffic_count: 3,
      outcome_count: 3,
      sold_count: 1,
      pending_outcome_count: 0,
      closing_percentage: 33.3,
    };

    await renderApp({ responses: { getBoard: buildRepBoard({}, { results }) } });

    expect(screen.getByText('33.3%')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('a rep on break sees for how long', async () => {
    await renderApp({ responses: { getBoard: buildRepBoard({ ...OUT_OF_QUEUE, state: 'break' }) } });

    expect(screen.getByText(/^(9|10) min so far/)).toBeOnTheScreen();
  });

  test('a blocked rep is led to the missing outcome', async () => {
    const rep = { is_blocked: true, is_eligible: false, pending_outcome_count: 1 };
    await renderApp({ responses: { getBoard: buildRepBoard(rep, { pending_outcomes: [buildFinishedUp()] }) } });

    await pressControl('Log outcome');

    expect(screen.getByRole('heading', { name: 'How did it go?' })).toBeOnTheScreen();
  });

  test('a held turn shows its position', async () => {
    const rep = { state: 'with_customer', queue_position: 2, is_eligible: false, is_turn_held: true } as const;
    await renderApp({ responses: { getBoard: buildRepBoard(rep, { ups: [buildAcceptedUp()] }) } });

    await pressControl('Back');

    expect(screen.getByText('Your turn is held at #2.')).toBeOnTheScreen();
  });

  test('a customer reserved for the rep is listed', async () => {
    const up = buildUp({ visit_type: 'appointment', customer_label: 'Ms. Okafor', reserved_rep_id: 'user-1' });

    await renderApp({ responses: { getBoard: { ...buildOffBoard(), ups: [up] } } });

    expect(screen.getByText('Ms. Okafor · Appointment')).toBeOnTheScreen();
  });

  test("a long queue shows its front and the rep's own row", async () => {
    const reps = Array.from({ length: 60 }, (_, index) =>
      buildBoardRep({ user_id: `user-${60 - index}`, display_name: `Rep ${index + 1}`, queue_position: index + 1 }),
    );

    await renderApp({ responses: { getBoard: buildBoard({ reps }) } });

    expect(screen.getAllByText(/^Rep \d+$/)).toHaveLength(9);
    expect(screen.getByText('Rep 60')).toBeOnTheScreen();
  });

  test('a board that times out loads on Retry', async () => {
    const { fakeApi } = await renderApp({ responses: { getBoard: TIMEOUT } });
    fakeApi.respond({ getBoard: buildRepBoard() });

    await pressControl('Retry');

    expect(screen.getByText("You're next")).toBeOnTheScreen();
  });
});

describe('shift actions', () => {
  test('checking in joins the queue', async () => {
    const { fakeApi } = await renderApp({ responses: { getBoard: buildOffBoard(), checkIn: REP_STATUS } });
    fakeApi.respond({ getBoard: buildRepBoard() });

    await pressControl('Check in');

    expect(fakeApi.getRequests('checkIn')[0]?.body).toEqual({ store_id: 'store-1' });
    expect(screen.getByText("You're next")).toBeOnTheScreen();
  });

  test('checking in unlocks audio', async () => {
    await renderApp({ responses: { getBoard: buildOffBoard(), checkIn: REP_STATUS } });

    await pressControl('Check in');

    expect(unlockAudio).toHaveBeenCalled();
  });

  test("a refusal shows the server's message", async () => {
    const checkIn = createRefusal(409, 'checked_in_elsewhere', 'Already checked in at another store.');
    await renderApp({ responses: { getBoard: buildOffBoard(), checkIn } });

    await pressControl('Check in');

    expect(screen.getByText('Already checked in at another store.')).toBeOnTheScreen();
  });

  test('the last rep in the queue takes a break in one tap', async () => {
    const { fakeApi } = await renderApp({ responses: { getBoard: buildOnDeckBoard(), takeBreak: REP_STATUS } });

    await pressControl('Take break');

    expect(fakeApi.getRequests('takeBreak')).toHaveLength(1);
  });

  test('a rep with others behind is asked before giving up the position', async () => {
    const reps = [buildBoardRep(), buildBoardRep({ user_id: 'user-2', queue_position: 2 })];
    const { fakeApi } = await renderApp({ responses: { getBoard: buildBoard({ reps }) } });

    await pressControl('Check out');

    expect(screen.getByText('Give up #1?')).toBeOnTheScreen();
    expect(fakeApi.getRequests('checkOut')).toHaveLength(0);
  });
});

describe('the pending up', () => {
  test('the card shows the visit type and the note', async () => {
    await renderApp({ responses: { getBoard: buildPendingBoard(buildPendingUp({ note: 'By the blue pickup' })) } });

    expect(screen.getByText('Walk-in')).toBeOnTheScreen();
    expect(screen.getByText('By the blue pickup')).toBeOnTheScreen();
  });

  test('Accept opens In-Visit from its own response', async () => {
    await renderApp({ responses: { getBoard: buildPendingBoard(), acceptUp: buildAcceptedUp() } });

    await pressControl('Accept');

    expect(screen.getByRole('button', { name: 'Finish with customer' })).toBeOnTheScreen();
  });

  test('a late accept says that the customer has gone', async () => {
    const acceptUp = createRefusal(409, 'up_not_assigned', 'This customer has gone to another rep.');
    const { fakeApi } = await renderApp({ responses: { getBoard: buildPendingBoard(), acceptUp } });
    fakeApi.respond({ getBoard: buildOnDeckBoard({ version: 3 }) });

    await pressControl('Accept');

    expect(screen.getByText('This customer has gone to another rep.')).toBeOnTheScreen();
  });
});

describe('stores', () => {
  test('a rep without a store is told whom to ask', async () => {
    await renderApp({ responses: { listStores: [] } });

    expect(screen.getByText("You're not at a store yet")).toBeOnTheScreen();
  });

  test('a rep who is removed from the store no longer sees its queue', async () => {
    const { fakeApi } = await renderApp({ responses: { getBoard: buildOnDeckBoard() } });
    fakeApi.respond({ listStores: [], getBoard: createRefusal(404, 'not_found', 'Store not found.') });

    await advanceTime(5_200);

    expect(screen.getByText("You're not at a store yet")).toBeOnTheScreen();
  });

  test('a rep of several stores checks in at the one they pick', async () => {
    const { fakeApi } = await renderApp({
      responses: {
        listStores: TWO_STORES,
        getBoard: ({ params }) => ({ ...buildOffBoard(), store_id: String(params.store) }),
        checkIn: REP_STATUS,
      },
    });
    await pressControl('Store: Northgate Motors');
    await userEvent.press(screen.getByText('Lakeside RV'));

    await pressControl('Check in');

    expect(fakeApi.getRequests('checkIn')[0]?.body).toEqual({ store_id: 'store-2' });
  });

  test('the store where the rep is checked in is selected', async () => {
    await renderApp({
      responses: {
        listStores: TWO_STORES,
        getBoard: ({ params }) => (params.store === 'store-2' ? buildRepBoard() : buildOffBoard()),
      },
    });

    expect(await screen.findByText('Lakeside RV')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('Accept is disabled under the banner', async () => {
    const { fakeApi } = await renderApp({ responses: { getBoard: buildPendingBoard() } });

    await goOffline(fakeApi);

    expect(screen.getByText('Offline – not in rotation updates')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  test('a cold start shows the last board with its age', async () => {
    const { fakeApi, restartApp } = await renderApp({ responses: { getBoard: buildOnDeckBoard() } });
    fakeApi.isUnreachable = true;
    jest.setSystemTime(Date.now() + 180_000);

    await restartApp();

    expect(screen.getByText('#2')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 3 min ago')).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  test('only the first check-in asks for it', async () => {
    const { fakeApi } = await renderApp({ responses: { getBoard: buildOffBoard(), checkIn: REP_STATUS } });
    await pressControl('Check in');
    await publishBoard(fakeApi, buildOffBoard());

    await pressControl('Check in');

    expect(requestNotificationPermission).toHaveBeenCalledTimes(1);
  });

  test('there is no warning before the first check-in', async () => {
    jest.mocked(getNotificationPermission).mockResolvedValue('requestable');

    await renderApp({ responses: { getBoard: buildOffBoard() } });

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('the warning after a denial survives a restart', async () => {
    jest.mocked(getNotificationPermission).mockResolvedValue('requestable');
    jest.mocked(requestNotificationPermission).mockResolvedValue('blocked');
    const { restartApp } = await renderApp({ responses: { getBoard: buildOffBoard(), checkIn: REP_STATUS } });
    await pressControl('Check in');

    await restartApp();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('the warning opens the settings', async () => {
    jest.mocked(getNotificationPermission).mockResolvedValue('blocked');
    jest.mocked(requestNotificationPermission).mockResolvedValue('blocked');
    await renderApp({ responses: { getBoard: buildRepBoard() } });

    await pressControl('Turn on');

    expect(openNotificationSettings).toHaveBeenCalled();
  });
});
