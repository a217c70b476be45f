import i18next, { type ParseKeys } from 'i18next';

import type { EventKind, QueueEventRead } from '@/api/generated';

type SentenceKey = Extract<ParseKeys, `activity.event.${string}`>;

/** A rep's own steps. A different actor is a manager who acted for the rep. */
const REP_STEP_KINDS: readonly EventKind[] = [
  'check_in',
  'check_out',
  'break',
  'skip',
  'accept',
  'finish',
  'defer_outcome',
  'outcome',
];

function getSentenceKey({ kind, actor_id, rep_id, is_sold }: QueueEventRead): SentenceKey {
  const keysByKind: Record<EventKind, SentenceKey> = {
    check_in: 'activity.event.checkIn',
    check_out: 'activity.event.checkOut',
    break: 'activity.event.break',
    reorder: 'activity.event.reorder',
    remove: 'activity.event.remove',
    midnight_reset: 'activity.event.midnightReset',
    arrive: rep_id ? 'activity.event.arriveForRep' : 'activity.event.arrive',
    assign: actor_id ? 'activity.event.assignByManager' : 'activity.event.assign',
    skip: actor_id ? 'activity.event.skipOnLeaving' : 'activity.event.skipOnTimeout',
    accept: 'activity.event.accept',
    edit_details: 'activity.event.editDetails',
    finish: 'activity.event.finish',
    defer_outcome: 'activity.event.deferOutcome',
    outcome: is_sold ? 'activity.event.sale' : 'activity.event.outcome',
    correct_outcome: 'activity.event.correctOutcome',
    offer_again: 'activity.event.offerAgain',
    send_to_rotation: actor_id ? 'activity.event.sendToRotation' : 'activity.event.releaseToRotation',
    reassign: rep_id ? 'activity.event.reassignFromRep' : 'activity.event.reassign',
    cancel: rep_id ? 'activity.event.cancelForRep' : 'activity.event.cancel',
    unserved: actor_id ? 'activity.event.unserved' : 'activity.event.unservedAtClose',
  };
  return keysByKind[kind];
}

/** Returns the event as a sentence, with its reason. The rep with `viewerId` is addressed as "you". */
export function describeEvent(event: QueueEventRead, viewerId: string): string {
  const isViewer = event.rep_id === viewerId;
  const actor = event.actor_name;
  let sentence: string = i18next.t(getSentenceKey(event), {
    actor,
    rep: isViewer ? i18next.t('activity.youSubject') : event.rep_name,
    repObject: isViewer ? i18next.t('activity.youObject') : event.rep_name,
    was: i18next.t(isViewer ? 'activity.wasViewer' : 'activity.wasOther'),
    visit: i18next.t(`activity.visit.${event.visit_type ?? 'unknown'}`),
    position: event.position_after,
  });
  if (REP_STEP_KINDS.includes(event.kind) && event.actor_id !== null && event.actor_id !== event.rep_id) {
    sentence = i18next.t('activity.enteredBy', { sentence, actor });
  }
  return event.reason ? i18next.t('activity.withReason', { sentence, reason: event.reason }) : sentence;
}

/** Returns how the event changed the viewer's queue position, or else the named rep's. Null if neither moved. */
export function describePositionChange(event: QueueEventRead): string | null {
  const { viewer_position_before: before, viewer_position_after: after, position_before, position_after } = event;
  if (before !== after) {
    const change = before === null ? 'joined' : after === null ? 'left' : 'moved';
    return i18next.t(`activity.position.${change}`, { rep: i18next.t('activity.youSubject'), before, after });
  }
  if (position_before === null || position_after === null || position_before === position_after) {
    return null;
  }
  return i18next.t('activity.position.moved', { rep: event.rep_name, before: position_before, after: position_after });
}
