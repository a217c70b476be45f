import type { FakeResponses } from '../../dev/fakeApi';
import type { ReportsTabParams } from '@/navigation/features/reports';

import { advanceTime, renderApp } from './renderApp';
import { buildReport, buildReportScope } from './reportFactories';
import { buildUser } from './sessionFactories';

/** Opens the Reports tab on Wednesday 2027-01-13 in the store's time zone, when UTC is already on Thursday. */
export async function renderReports(responses: FakeResponses = {}, params?: ReportsTabParams['Reports']) {
  jest.setSystemTime(new Date('2027-01-13T23:30:00-06:00'));
  const app = await renderApp({
    user: buildUser({ role: 'regional' }),
    route: ['Tabs', { screen: 'Reports', params }],
    responses: {
      listReportScopes: [buildReportScope()],
      getReport: buildReport(),
      listReportRuns: { items: [], next_cursor: null },
      listReportRecipients: ['jordan@summit.example'],
      ...responses,
    },
  });
  // The screen's own queries start once the scopes have loaded.
  await advanceTime(100);
  return app;
}
