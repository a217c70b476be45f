import type {
  Report,
  ReportCounts,
  ReportRunRead,
  ReportScopeRead,
  ReportSettingsRead,
  RepResults,
  StoreResults,
  TrafficBucket,
} from '@/api/generated';

const COUNTS: ReportCounts = {
  traffic_count: 17,
  walk_in_count: 12,
  be_back_count: 3,
  appointment_count: 2,
  outcome_count: 16,
  sold_count: 1,
  pending_outcome_count: 1,
  closing_percentage: 6.3,
};

export function buildReportScope(overrides: Partial<ReportScopeRead> = {}): ReportScopeRead {
  return {
    scope: 'store',
    scope_id: 'store-1',
    name: 'Northgate Motors',
    store_count: 1,
    timezone: 'America/Chicago',
    ...overrides,
  };
}

export function buildRegionScopes(): ReportScopeRead[] {
  return [
    buildReportScope({ scope: 'region', scope_id: 'region-1', name: 'West', store_count: 2 }),
    buildReportScope(),
    buildReportScope({ scope_id: 'store-2', name: 'Valley Auto' }),
  ];
}

function buildTrafficBucket(overrides: Partial<TrafficBucket> = {}): TrafficBucket {
  const { traffic_count, walk_in_count, be_back_count, appointment_count } = COUNTS;
  const counts = { traffic_count, walk_in_count, be_back_count, appointment_count };
  return { start_date: '2027-01-11', end_date: '2027-01-11', hour: null, ...counts, ...overrides };
}

export function buildStoreResults(overrides: Partial<StoreResults> = {}): StoreResults {
  return { ...COUNTS, store_id: 'store-1', name: 'Northgate Motors', ...overrides };
}

export function buildReportRep(overrides: Partial<RepResults> = {}): RepResults {
  return { ...COUNTS, rep_id: 'rep-1', display_name: 'Maya Chen', store_id: 'store-1', ...overrides };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    scope: 'store',
    scope_id: 'store-1',
    scope_name: 'Northgate Motors',
    period: 'week',
    from_date: '2027-01-11',
    to_date: '2027-01-17',
    totals: COUNTS,
    median_accept_s: 9,
    previous: {
      from_date: '2027-01-04',
      to_date: '2027-01-06',
      totals: { traffic_count: 20, outcome_count: 20, sold_count: 1, pending_outcome_count: 0, closing_percentage: 5 },
      traffic_change_percentage: -15,
      sold_change_percentage: 0,
      closing_change_points: 1.3,
    },
    bucket_unit: 'day',
    traffic_buckets: [buildTrafficBucket()],
    visit_types: [],
    stores: [buildStoreResults()],
    reps: [],
    store_details: { questions: [], weekday_hours: [], fairness: [] },
    ...overrides,
  };
}

export function buildReportRun(overrides: Partial<ReportRunRead> = {}): ReportRunRead {
  return {
    id: 'run-1',
    scope: 'store',
    scope_id: 'store-1',
    period: 'week',
    from: '2027-01-04',
    to: '2027-01-10',
    requested_by: 'user-1',
    created_at: '2027-01-13T16:00:00Z',
    status: 'queued',
    recipients: ['jordan@summit.example'],
    delivered_recipients: [],
    attempt_count: 0,
    sent_at: null,
    error_message: null,
    ...overrides,
  };
}

export function buildReportSettings(overrides: Partial<ReportSettingsRead> = {}): ReportSettingsRead {
  return {
    report_recipients: ['owner@summit.example'],
    daily_send_time: '07:00:00',
    timezone: 'America/Chicago',
    report_periods: ['day', 'week', 'month'],
    report_sections: ['traffic', 'fairness'],
    available_sections: ['traffic', 'fairness'],
    ...overrides,
  };
}
