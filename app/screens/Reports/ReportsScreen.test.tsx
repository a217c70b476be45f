import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { FakeApi } from '../../../dev/fakeApi';
import { pressControl } from '@/__tests__/interactions';
import { advanceTime, navigateTo, TIMEOUT } from '@/__tests__/renderApp';
import { renderReports } from '@/__tests__/renderReports';
import { buildRegionScopes, buildReport, buildReportRep, buildStoreResults } from '@/__tests__/reportFactories';

const getLastParams = (fakeApi: FakeApi) => fakeApi.getRequests('getReport').at(-1)?.params;

const regionResponses = {
  listReportScopes: buildRegionScopes(),
  getReport: buildReport({
    store_details: null,
    stores: [
      buildStoreResults(),
      buildStoreResults({ store_id: 'store-2', name: 'Valley Auto', traffic_count: 90, closing_percentage: null }),
    ],
  }),
};

function listStoreNames(): string[] {
  return screen.getAllByLabelText(/, Traffic \d/).map((row) => row.props.accessibilityLabel.split(',')[0]);
}

describe('period', () => {
  test('opens on the current week, which has no next period', async () => {
    const { fakeApi } = await renderReports();

    expect(getLastParams(fakeApi)).toEqual({
      scope: 'store',
      scope_id: 'store-1',
      from: '2027-01-11',
      to: '2027-01-17',
    });
    expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
  });

  test("Day is today in the store's time zone", async () => {
    const { fakeApi } = await renderReports();

    await userEvent.press(screen.getByRole('radio', { name: 'Day' }));

    expect(getLastParams(fakeApi)).toMatchObject({ from: '2027-01-13', to: '2027-01-13' });
  });

  test('the previous month is a whole calendar month', async () => {
    const { fakeApi } = await renderReports({}, { period: 'month' });

    await pressControl('Previous period');

    expect(getLastParams(fakeApi)).toMatchObject({ from: '2026-12-01', to: '2026-12-31' });
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  test('a custom period starts from the days shown so far', async () => {
    const { fakeApi } = await renderReports();

    await userEvent.press(screen.getByRole('radio', { name: 'Custom' }));
    await pressControl('Show report');

    expect(getLastParams(fakeApi)).toMatchObject({ from: '2027-01-11', to: '2027-01-13' });
  });

  test('a custom period over the limit is refused at its field', async () => {
    await renderReports({}, { period: 'custom', from: '2025-01-01', to: '2027-01-01' });

    await userEvent.press(screen.getByRole('radio', { name: 'Custom' }));
    await pressControl('Show report');

    expect(screen.getByText('A report covers up to 366 days.')).toBeOnTheScreen();
  });

  test('an invalid date in a link falls back to today', async () => {
    const { fakeApi } = await renderReports({}, { period: 'day', from: '2027-02-31' });

    expect(getLastParams(fakeApi)).toMatchObject({ from: '2027-01-13' });
  });
});

describe('figures', () => {
  test('the closing percentage shows its counts and the change from the previous period', async () => {
    await renderReports();

    expect(screen.getByText('6.3%')).toBeOnTheScreen();
    expect(screen.getByText('1 of 16 · was 5.0%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up 1.3 pts')).toBeOnTheScreen();
    expect(screen.getByText('Compared with Jan 4 – Jan 6')).toBeOnTheScreen();
  });

  test('tapping a bar shows its values', async () => {
    await renderReports();
    fireEvent(screen.getByLabelText(/^Traffic chart/), 'layout', { nativeEvent: { layout: { width: 320 } } });

    await userEvent.press(screen.getByTestId('traffic-bar'));

    expect(screen.getByText('Mon, Jan 11')).toBeOnTheScreen();
    expect(screen.getByText('12')).toBeOnTheScreen();
  });

  test('the chart has a table as its text alternative', async () => {
    await renderReports();

    await pressControl('Show traffic as a table');

    expect(screen.getByLabelText('Mon, Jan 11, Walk-ins 12, Be-backs 3, Appointments 2, Total 17')).toBeOnTheScreen();
  });

  test('a number question keeps every decimal of its sum', async () => {
    const question = {
      question_id: 'question-1',
      label: 'Gross',
      type: 'number' as const,
      is_current: false,
      choices: [],
    };
    const questions = [{ ...question, answer_count: 2, sum: '12500.1234', average: '6250.06' }];
    await renderReports({ getReport: buildReport({ store_details: { questions, weekday_hours: [], fairness: [] } }) });

    expect(screen.getByText('Gross (earlier version)')).toBeOnTheScreen();
    expect(screen.getByText('Sum 12,500.1234 · average 6,250.06')).toBeOnTheScreen();
  });

  test('a rep of two stores has a bar that names each store', async () => {
    const reps = [buildReportRep(), buildReportRep({ store_id: 'store-2' })];

    await renderReports({ ...regionResponses, getReport: { ...regionResponses.getReport, reps } });

    expect(screen.getByText('Maya Chen · Northgate Motors')).toBeOnTheScreen();
    expect(screen.getByText('Maya Chen · Valley Auto')).toBeOnTheScreen();
  });

  test('the last of 2,500 reps is found by search', async () => {
    const reps = Array.from({ length: 2500 }, (_, index) =>
      buildReportRep({ rep_id: `rep-${index}`, display_name: `Rep ${index}` }),
    );
    await renderReports({ getReport: buildReport({ reps }) });

    await pressControl('See all 2,500');
    await userEvent.paste(screen.getByPlaceholderText('Search'), '2499');

    expect(screen.getByText('Rep 2499')).toBeOnTheScreen();
  });
});

describe('store comparison', () => {
  test('a column header sorts the stores', async () => {
    await renderReports(regionResponses);

    await pressControl('Sort by Traffic');

    expect(listStoreNames()).toEqual(['Valley Auto', 'Northgate Motors']);
  });

  test('a store without a closing percentage stays last in ascending order', async () => {
    await renderReports(regionResponses);

    await pressControl('Sorted by Closing, highest first');

    expect(listStoreNames()).toEqual(['Northgate Motors', 'Valley Auto']);
  });

  test('a row opens its store, and Back returns to the region', async () => {
    const { fakeApi } = await renderReports(regionResponses);

    await pressControl(/^Valley Auto/);
    await pressControl('Back');

    const scopeIds = fakeApi.getRequests('getReport').map(({ params }) => params.scope_id);
    expect(scopeIds).toEqual(['region-1', 'store-2', 'region-1']);
  });

  test('the picker changes the scope', async () => {
    const { fakeApi } = await renderReports(regionResponses);

    await pressControl('Report on: West');
    await userEvent.press(screen.getByRole('radio', { name: /Valley Auto/ }));

    expect(getLastParams(fakeApi)).toMatchObject({ scope: 'store', scope_id: 'store-2' });
  });
});

describe('states', () => {
  test('a skeleton shows while the report loads', async () => {
    await renderReports({ getReport: () => new Promise(() => {}) });

    expect(screen.getAllByRole('progressbar', { name: 'Loading' })[0]).toBeOnTheScreen();
  });

  test('a period without customers says so', async () => {
    await renderReports({ getReport: buildReport({ totals: { ...buildReport().totals, traffic_count: 0 } }) });

    expect(screen.getByText('No customers in this period')).toBeOnTheScreen();
  });

  test('Retry loads the report after a timeout', async () => {
    const { fakeApi } = await renderReports({ getReport: TIMEOUT });
    fakeApi.respond({ getReport: buildReport() });

    await pressControl('Retry');

    expect(await screen.findByText('6.3%')).toBeOnTheScreen();
  });

  test('offline, the last figures stay and E-mail now is disabled', async () => {
    const { fakeApi } = await renderReports();
    await navigateTo('Tabs', { screen: 'Manage' });
    fakeApi.isUnreachable = true;

    await navigateTo('Tabs', { screen: 'Reports' });
    await advanceTime(100);

    expect(screen.getByText('6.3%')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'E-mail now' })).toBeDisabled();
  });
});
