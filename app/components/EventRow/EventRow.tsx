import { useNavigation } from '@react-navigation/native';
import { Fragment, memo, type ReactElement } from 'react';

import type { EventKind, QueueEventRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { ListRow } from '@/components/ListRow/ListRow';
import type { Tone } from '@/config/colors';
import type { IconName } from '@/config/icons';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { describeEvent, describePositionChange } from '@/utils/describeEvent';
import { formatTimestamp } from '@/utils/formatDate';
import { joinDetails } from '@/utils/joinDetails';

const EVENT_APPEARANCE: Record<EventKind | 'sale', { icon: IconName; tone: Tone }> = {
  check_in: { icon: 'login', tone: 'success' },
  check_out: { icon: 'logout', tone: 'neutral' },
  break: { icon: 'coffee-outline', tone: 'neutral' },
  reorder: { icon: 'swap-vertical', tone: 'primary' },
  remove: { icon: 'account-remove', tone: 'danger' },
  midnight_reset: { icon: 'weather-night', tone: 'neutral' },
  arrive: { icon: 'account-plus', tone: 'info' },
  assign: { icon: 'bell-ring', tone: 'primary' },
  skip: { icon: 'timer-off-outline', tone: 'warning' },
  accept: { icon: 'check', tone: 'success' },
  edit_details: { icon: 'pencil-outline', tone: 'neutral' },
  finish: { icon: 'flag-checkered', tone: 'accent' },
  defer_outcome: { icon: 'clock-outline', tone: 'neutral' },
  outcome: { icon: 'clipboard-check-outline', tone: 'accent' },
  sale: { icon: 'check-decagram', tone: 'success' },
  correct_outcome: { icon: 'pencil-outline', tone: 'primary' },
  offer_again: { icon: 'refresh', tone: 'primary' },
  send_to_rotation: { icon: 'rotate-right', tone: 'info' },
  reassign: { icon: 'account-switch', tone: 'primary' },
  cancel: { icon: 'cancel', tone: 'danger' },
  unserved: { icon: 'exit-run', tone: 'warning' },
};

interface EventRowProps {
  event: QueueEventRead;
  timeZone: string;
  /** For a row inside a `Card`. */
  plain?: boolean;
}

function Sentence({ text, emphasizedText }: { text: string; emphasizedText: string | null }): ReactElement {
  const parts = emphasizedText ? text.split(emphasizedText) : [text];
  return (
    <AppText>
      {parts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && <AppText variant="bodyBold">{emphasizedText}</AppText>}
          {part}
        </Fragment>
      ))}
    </AppText>
  );
}

export const EventRow = memo(function EventRow({ event, timeZone, plain }: EventRowProps): ReactElement {
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  const upId = event.up_id;
  return (
    <ListRow
      {...EVENT_APPEARANCE[event.kind === 'outcome' && event.is_sold ? 'sale' : event.kind]}
      appearance={plain ? 'plain' : 'card'}
      title={<Sentence text={describeEvent(event, viewer.id)} emphasizedText={event.rep_name} />}
      subtitle={joinDetails(formatTimestamp(event.at, timeZone), describePositionChange(event), event.customer_label)}
      chevron={!plain && upId !== null}
      onPress={upId ? () => navigation.navigate('UpDetail', { upId }) : undefined}
    />
  );
});
