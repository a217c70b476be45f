/** Every screen and panel with the demo organization's data. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { NIL } from 'uuid';

import type { Role } from '@/api/generated';

import { ROOT_DIRECTORY } from '../../scripts/environment';
import { defineScenes, type Scene } from './scene';

const { password, accounts } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'dev/accounts.json'), 'utf8')) as {
  password: string;
  accounts: { auth_subject: string; role: Role }[];
};

const rep = { role: 'rep' } as const;
const manager = { role: 'store_manager' } as const;
const admin = { role: 'corporate' } as const;
const dashboard = { ...manager, path: 'dashboard' };
const logCustomer = { ...manager, path: 'log-customer' };
const reports = { ...manager, path: 'reports' };
const questions = { ...manager, path: 'manage/questions' };
const rules = { ...manager, path: 'manage/rules' };
const users = { ...admin, path: 'manage/users' };
const OPEN_VISIT_STEPS = [/With customer/];
const LOGGED_VISIT_STEPS = [/Sold|Lost|Coming back|Just looking|Not sold/];

/** Each of these is also captured while loading, after an error and offline. */
const DATA_SCREENS: Scene[] = [
  { name: 'home', ...rep, path: 'home' },
  { name: 'my-results', ...rep, path: 'my-results' },
  { name: 'dashboard', ...dashboard },
  { name: 'log-customer', ...logCustomer },
  { name: 'activity', ...manager, path: 'activity' },
  { name: 'visits', ...manager, path: 'visits' },
  { name: 'reports', ...reports },
  { name: 'report-settings', ...manager, path: 'reports/settings' },
  { name: 'rules', ...rules },
  { name: 'questions', ...questions },
  { name: 'users', ...users },
  { name: 'display', role: 'display', path: 'display' },
];

/** These are only captured while loading and after an error, so the id need not exist. */
const ID_SCREENS: Scene[] = [
  { name: 'rep-detail', ...manager, path: `reps/${NIL}` },
  { name: 'visit', ...manager, path: `visits/${NIL}` },
  { name: 'in-visit', ...rep, path: `visits/${NIL}/in-progress` },
  { name: 'outcome', ...rep, path: `visits/${NIL}/outcome` },
];

const OTHER_SCENES: Scene[] = [
  { name: 'home-leave-panel', ...rep, path: 'home', steps: ['Take break'] },
  { name: 'turn-history', ...rep, path: 'activity' },
  { name: 'account', ...rep, path: 'account' },
  { name: 'account-manager', ...manager, path: 'account' },
  { name: 'account-sign-out-panel', ...rep, path: 'account', steps: [/Sign out/] },
  { name: 'change-password', ...rep, path: 'account/password' },
  { name: 'change-password-invalid', ...rep, path: 'account/password', steps: ['Save password'] },
  { name: 'dashboard-regional', role: 'regional', path: 'dashboard' },
  { name: 'dashboard-store-panel', ...admin, path: 'dashboard', steps: [/^Store:/] },
  { name: 'dashboard-edit', ...dashboard, steps: ['Edit'] },
  { name: 'dashboard-move-panel', ...dashboard, steps: ['Edit', /^Move .* down$/] },
  { name: 'dashboard-remove-panel-invalid', ...dashboard, steps: ['Edit', /^Remove /, 'Remove'] },
  { name: 'rep-detail', ...dashboard, steps: [/Maya Chen.*(Last up|Checked in)/] },
  { name: 'log-customer', ...logCustomer, steps: ['Save'], state: 'saving' },
  { name: 'log-customer-be-back-panel', ...logCustomer, steps: [/Be-back/, /^Earlier visit/] },
  { name: 'log-customer-appointment-panel', ...logCustomer, steps: [/Appointment/, /^Appointment with/] },
  { name: 'log-customer-invalid', ...logCustomer, steps: [/Appointment/, 'Save'] },
  { name: 'visits-pending', ...manager, path: 'visits?filter=pending' },
  { name: 'visit-open', ...manager, path: 'visits', steps: OPEN_VISIT_STEPS },
  { name: 'visit-reassign-panel', ...manager, path: 'visits', steps: [...OPEN_VISIT_STEPS, /Assign to another rep/] },
  { name: 'visit-cancel-panel', ...manager, path: 'visits', steps: [...OPEN_VISIT_STEPS, /Cancel visit/] },
  { name: 'visit-logged', ...manager, path: 'visits', steps: LOGGED_VISIT_STEPS },
  { name: 'visit-correct-panel', ...manager, path: 'visits', steps: [...LOGGED_VISIT_STEPS, /Correct outcome/] },
  { name: 'reports-organization', ...admin, path: 'reports', steps: ['Month', 'Previous period'] },
  { name: 'reports-day', ...reports, steps: ['Day'] },
  { name: 'reports-scope-panel', ...admin, path: 'reports', steps: [/^Report on/] },
  { name: 'reports-custom-panel', ...reports, steps: ['Custom'] },
  { name: 'reports-table-panel', ...reports, steps: [/^See all/] },
  { name: 'reports-email-panel', ...reports, steps: ['E-mail now'] },
  { name: 'reports-export-panel', ...reports, steps: ['CSV'] },
  { name: 'manage', ...manager, path: 'manage' },
  { name: 'manage-admin', ...admin, path: 'manage' },
  { name: 'rules-invalid', ...rules, steps: [{ label: 'Time to accept', text: 'soon' }, 'Save'] },
  { name: 'rules', ...rules, steps: [{ label: 'Time to accept', text: '45' }, 'Save'], state: 'saving' },
  { name: 'rules-discard-panel', ...rules, steps: [{ label: 'Time to accept', text: '45' }, 'Back'] },
  { name: 'manage-copy-panel', ...admin, path: 'manage', steps: [/Copy settings/] },
  { name: 'questions-edit-panel', ...questions, steps: [/Decides sold/] },
  { name: 'questions-add-panel-invalid', ...questions, steps: ['Add question', 'Save'] },
  { name: 'users-add-panel-invalid', ...users, steps: ['Add user', 'Create user'] },
  { name: 'users-edit-panel', ...users, steps: [/Aisha Khan/] },
  { name: 'stores', ...users, steps: ['Stores'] },
  { name: 'stores-edit-panel', ...users, steps: ['Stores', /Northgate Motors/] },
  { name: 'regions', ...users, steps: ['Regions'] },
  { name: 'regions-add-panel', ...users, steps: ['Regions', 'Add region'] },
  { name: 'roster-import', ...admin, path: 'manage/users/import' },
];

function expandStates(scenes: Scene[], states: Scene['state'][]): Scene[] {
  return scenes.flatMap((scene) => states.map((state) => ({ ...scene, state })));
}

defineScenes(
  [
    ...expandStates(DATA_SCREENS, [undefined, 'loading', 'error', 'offline']),
    ...expandStates(ID_SCREENS, ['loading', 'error']),
    ...OTHER_SCENES,
  ],
  (role) => ({ auth_subject: accounts.find((account) => account.role === role)?.auth_subject ?? '', password }),
);
