import type { Tone } from './colors';
import type { IconName } from './icons';

interface Appearance {
  icon: IconName;
  tone: Tone;
  labelKey: string;
}

export const VISIT_TYPES = ['walk_in', 'be_back', 'appointment'] as const;

export const VISIT_TYPE_APPEARANCE = {
  walk_in: { icon: 'walk', tone: 'primary', labelKey: 'common.visitType.walk_in' },
  be_back: { icon: 'backup-restore', tone: 'info', labelKey: 'common.visitType.be_back' },
  appointment: { icon: 'calendar-check', tone: 'accent', labelKey: 'common.visitType.appointment' },
} as const satisfies Record<string, Appearance>;

export const REP_STATE_APPEARANCE = {
  available: { icon: 'account-check', tone: 'success', labelKey: 'common.repState.available' },
  pending_accept: { icon: 'bell-ring', tone: 'primary', labelKey: 'common.repState.pending_accept' },
  with_customer: { icon: 'handshake', tone: 'info', labelKey: 'common.repState.with_customer' },
  awaiting_outcome: { icon: 'flag-checkered', tone: 'accent', labelKey: 'common.repState.awaiting_outcome' },
  break: { icon: 'coffee-outline', tone: 'neutral', labelKey: 'common.repState.break' },
  off: { icon: 'logout', tone: 'neutral', labelKey: 'common.repState.off' },
} as const satisfies Record<string, Appearance>;
