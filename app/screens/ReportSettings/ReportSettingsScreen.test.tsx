import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { FakeApi, FakeResponses } from '../../../dev/fakeApi';
import { pressControl } from '@/__tests__/interactions';
import { advanceTime, createRefusal, renderApp, TIMEOUT } from '@/__tests__/renderApp';
import { buildRegionScopes, buildReportSettings } from '@/__tests__/reportFactories';
import { buildUser } from '@/__tests__/sessionFactories';

const enterAddress = (text: string) => userEvent.paste(screen.getByLabelText('E-mail address'), text);
const getSavedSettings = (fakeApi: FakeApi) => fakeApi.getRequests('updateReportSettings')[0]?.body;

async function renderSettings(responses: FakeResponses = {}) {
  const app = await renderApp({
    user: buildUser({ role: 'regional' }),
    route: ['ReportSettings', { scope: 'store', scopeId: 'store-1' }],
    responses: {
      listReportScopes: buildRegionScopes(),
      getReportSettings: buildReportSettings(),
      updateReportSettings: buildReportSettings(),
      ...responses,
    },
  });
  // The screen's own queries start once the scopes have loaded.
  await advanceTime(100);
  return app;
}

test('switched-off periods and sections are saved', async () => {
  const { fakeApi } = await renderSettings();

  fireEvent(screen.getByLabelText('Daily report'), 'valueChange', false);
  fireEvent(screen.getByLabelText('Fairness'), 'valueChange', false);
  await pressControl('Save');

  expect(getSavedSettings(fakeApi)).toEqual({
    report_recipients: ['owner@summit.example'],
    daily_send_time: '07:00',
    report_periods: ['week', 'month'],
    report_sections: ['traffic'],
  });
});

test('a pasted list adds each address', async () => {
  const { fakeApi } = await renderSettings();

  await enterAddress('ana@summit.example; ben@summit.example');
  await pressControl('Add recipient');
  await pressControl('Remove owner@summit.example');
  await pressControl('Save');

  expect(getSavedSettings(fakeApi)).toMatchObject({ report_recipients: ['ana@summit.example', 'ben@summit.example'] });
});

test('an address that is typed but not added is saved too', async () => {
  const { fakeApi } = await renderSettings();

  await enterAddress('ana@summit.example');
  await pressControl('Save');

  expect(getSavedSettings(fakeApi)).toMatchObject({
    report_recipients: ['owner@summit.example', 'ana@summit.example'],
  });
});

test('an incomplete address is refused at the field', async () => {
  await renderSettings();

  await enterAddress('ana@summit');
  await pressControl('Add recipient');

  expect(screen.getByText('Enter an address such as name@example.com.')).toBeOnTheScreen();
});

test('an address that the server refuses is marked', async () => {
  await renderSettings({
    updateReportSettings: createRefusal(422, 'invalid_input', 'Invalid.', { 'report_recipients.1': 'Invalid.' }),
  });

  await enterAddress('ana..diaz@summit.example');
  await pressControl('Save');

  expect(await screen.findByText('Enter an address such as name@example.com.')).toBeOnTheScreen();
});

test('a save that times out keeps the input', async () => {
  await renderSettings({ updateReportSettings: TIMEOUT });

  await enterAddress('ana@summit.example');
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText('ana@summit.example')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('changing the scope with unsaved input asks first', async () => {
  await renderSettings();
  await enterAddress('ana@summit.example');

  await pressControl('Report on: Northgate Motors');
  await userEvent.press(screen.getByRole('radio', { name: /Valley Auto/ }));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
