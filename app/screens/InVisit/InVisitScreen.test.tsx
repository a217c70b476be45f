import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeResponses } from '../../../dev/fakeApi';
import { pressControl } from '@/__tests__/interactions';
import { advanceTime, createRefusal, renderApp, TIMEOUT } from '@/__tests__/renderApp';
import {
  buildAcceptedUp,
  buildAwaitingBoard,
  buildFinishedUp,
  buildInVisitBoard,
  buildRepBoard,
} from '@/__tests__/repFactories';
import { goOffline, goOnline, publishBoard } from '@/__tests__/serverActions';

function renderVisit(responses: FakeResponses = {}) {
  return renderApp({ responses: { getBoard: buildInVisitBoard(), updateUp: buildAcceptedUp(), ...responses } });
}

function typeNote(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your note'), text);
}

test('a rep with a customer starts on In-Visit, with the timer running', async () => {
  await renderVisit();

  await advanceTime(61_000);

  expect(screen.getByRole('timer')).toHaveTextContent(/^3:0[01]$/);
});

describe('the label and the note', () => {
  test('they are saved together after a pause in typing', async () => {
    const { fakeApi } = await renderVisit();
    fireEvent.changeText(screen.getByLabelText('Customer'), 'The Hendersons');
    typeNote('Needs');
    typeNote('Needs towing');

    await advanceTime(1_000);

    expect(fakeApi.getRequests('updateUp').map(({ body }) => body)).toEqual([
      { customer_label: 'The Hendersons', rep_note: 'Needs towing' },
    ]);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('text typed during a save is saved afterwards', async () => {
    const updateUp = () => new Promise<typeof up>((resolve) => setTimeout(() => resolve(up), 2_000));
    const up = buildAcceptedUp();
    const { fakeApi } = await renderVisit({ updateUp });
    typeNote('Needs');
    await advanceTime(1_000);

    typeNote('Needs towing');
    await advanceTime(2_000);

    expect(fakeApi.getRequests('updateUp').at(-1)?.body).toEqual({ rep_note: 'Needs towing' });
  });

  test('a note typed offline survives a restart', async () => {
    const { fakeApi, restartApp } = await renderVisit();
    await goOffline(fakeApi);
    typeNote('Needs towing');

    await restartApp();

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Needs towing');
    expect(screen.getByText('Saved on this device')).toBeOnTheScreen();
  });

  test('a note typed offline is sent on reconnection', async () => {
    const { fakeApi } = await renderVisit();
    await goOffline(fakeApi);
    typeNote('Needs towing');

    await goOnline(fakeApi);
    await advanceTime(1_000);

    expect(fakeApi.getRequests('updateUp').map(({ body }) => body)).toEqual([{ rep_note: 'Needs towing' }]);
  });

  test('a note typed just before Finish is still saved', async () => {
    const { fakeApi } = await renderVisit({ finishUp: buildFinishedUp() });
    typeNote('Needs towing');

    await pressControl('Finish with customer');
    await advanceTime(1_000);

    expect(fakeApi.getRequests('updateUp')[0]?.body).toEqual({ rep_note: 'Needs towing' });
  });

  test('a refused note shows the message at the field', async () => {
    await renderVisit({ updateUp: createRefusal(422, 'invalid_input', 'Check it.', { rep_note: 'Too long.' }) });
    typeNote('Needs towing');

    await advanceTime(1_000);

    expect(screen.getByText('Too long.')).toBeOnTheScreen();
  });
});

describe('the end of the visit', () => {
  test('Finish opens the outcome form from its own response', async () => {
    await renderVisit({ finishUp: buildFinishedUp() });

    await pressControl('Finish with customer');

    expect(screen.getByRole('radio', { name: 'Sold' })).toBeOnTheScreen();
  });

  test('a Finish that times out can be pressed again', async () => {
    await renderVisit({ finishUp: TIMEOUT });

    await pressControl('Finish with customer');

    expect(screen.getByText('The server took too long to answer. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Finish with customer' })).toBeEnabled();
  });

  test('a visit that a manager finishes opens one outcome form', async () => {
    const { fakeApi } = await renderVisit();

    await publishBoard(fakeApi, buildAwaitingBoard());

    expect(screen.getAllByText('How did it go?', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('a visit that a manager cancels or reassigns returns to Home', async () => {
    const { fakeApi } = await renderVisit();

    await publishBoard(fakeApi, buildRepBoard({}, { version: 4 }));

    expect(screen.getByText("You're next")).toBeOnTheScreen();
    expect(screen.getByText('That visit has ended')).toBeOnTheScreen();
  });
});
