import type { QuestionRead, RosterPreviewRead, RosterRowRead, RulesRead, TimezoneRead } from '@/api/generated';

import { buildQuestion } from './boardFactories';
import { buildUser } from './sessionFactories';

export const STORE_MANAGER = buildUser({ id: 'manager-1', display_name: 'Jordan Lee', role: 'store_manager' });
export const ADMIN = buildUser({ id: 'admin-1', display_name: 'Morgan Hale', role: 'corporate', store_ids: [] });

export const TIMEZONES: TimezoneRead[] = [
  { name: 'America/Chicago', country: 'United States', area: 'Central (most areas)' },
  { name: 'America/Los_Angeles', country: 'United States', area: 'Pacific' },
];

export function buildRules(overrides: Partial<RulesRead> = {}): RulesRead {
  return {
    store_id: 'store-1',
    accept_timeout_s: 60,
    beback_to_original: true,
    appointment_consumes_turn: false,
    block_on_pending_outcome: true,
    idle_alert_min: 120,
    timezone: 'America/Los_Angeles',
    report_recipients: [],
    daily_send_time: '07:00:00',
    ...overrides,
  };
}

/** Defaults to "Result", which decides a sale. */
export function buildStoreQuestion(overrides: Partial<QuestionRead> = {}): QuestionRead {
  return { ...buildQuestion(), store_id: 'store-1', sort: 0, active: true, ...overrides };
}

export function buildRosterRow(overrides: Partial<RosterRowRead> = {}): RosterRowRead {
  return {
    row_number: 2,
    status: 'new',
    display_name: 'Ana Diaz',
    auth_subject: 'ana.diaz',
    role: 'rep',
    assignment_names: ['Northgate Motors'],
    error: null,
    ...overrides,
  };
}

export function buildRosterPreview(overrides: Partial<RosterPreviewRead> = {}): RosterPreviewRead {
  return { rows: [buildRosterRow()], stores: [], new_region_names: [], reissuable_count: 0, ...overrides };
}
