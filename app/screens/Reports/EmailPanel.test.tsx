import { screen } from '@testing-library/react-native';

import type { ReportRunRead } from '@/api/generated';
import { pressControl } from '@/__tests__/interactions';
import { advanceTime, createRefusal } from '@/__tests__/renderApp';
import { renderReports } from '@/__tests__/renderReports';
import { buildReportRun } from '@/__tests__/reportFactories';

const buildRunPage = (...items: ReportRunRead[]) => ({ items, next_cursor: null });

test('E-mail now shows the recipients and then sends the period on screen', async () => {
  const { fakeApi } = await renderReports({ sendReport: buildReportRun() });

  await pressControl('E-mail now');
  await screen.findByText('jordan@summit.example');
  await pressControl('Send');

  expect(fakeApi.getRequests('sendReport').map(({ body }) => body)).toEqual([
    { scope: 'store', scope_id: 'store-1', period: 'week', from: '2027-01-11', to: '2027-01-17' },
  ]);
});

test('Send is disabled without a recipient', async () => {
  await renderReports({ listReportRecipients: [] });

  await pressControl('E-mail now');

  expect(await screen.findByText('No one to send to')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test("a refused send shows the server's message", async () => {
  await renderReports({ sendReport: createRefusal(429, 'too_many_reports', 'Try again later.') });
  await pressControl('E-mail now');
  await screen.findByText('jordan@summit.example');

  await pressControl('Send');

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
});

test('a queued run is polled until it is sent', async () => {
  const { fakeApi } = await renderReports({ listReportRuns: buildRunPage(buildReportRun()) });
  fakeApi.respond({ listReportRuns: buildRunPage(buildReportRun({ status: 'sent' })) });
  await advanceTime(4_000);
  fakeApi.requests.length = 0;

  await advanceTime(10_000);

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(fakeApi.getRequests('listReportRuns')).toEqual([]);
});

test('a failed run shows its cause and can be retried', async () => {
  const failedRun = buildReportRun({ status: 'failed', error_message: "The mail server couldn't be reached." });
  const { fakeApi } = await renderReports({
    listReportRuns: buildRunPage(failedRun),
    retryReportRun: buildReportRun(),
  });

  await pressControl('Retry Jan 4 – Jan 10');

  expect(screen.getByText('The last report e-mail failed')).toBeOnTheScreen();
  expect(screen.getByText("The mail server couldn't be reached.")).toBeOnTheScreen();
  expect(fakeApi.getRequests('retryReportRun')[0]?.pathParams).toEqual({ run_id: 'run-1' });
});

test('a sent run with a refused address is marked as partly sent', async () => {
  await renderReports({ listReportRuns: buildRunPage(buildReportRun({ status: 'sent', error_message: 'Refused.' })) });

  expect(screen.getByText('Partly sent')).toBeOnTheScreen();
});
