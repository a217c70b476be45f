import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardRead } from '@/api/generated';
import { Countdown } from '@/components/Countdown/Countdown';
import { FadeIn } from '@/components/FadeIn/FadeIn';
import { Icon } from '@/components/Icon/Icon';
import { useTheme } from '@/config/theme';
import { findRep } from '@/utils/describeUp';

import { DisplayText } from './DisplayText';
import { useDisplayScale } from './useDisplayScale';

const MAX_FONT_SIZE = 140;
/** The characters that fit on one line of the card at `MAX_FONT_SIZE`. */
const LINE_LENGTH = 8;
const MIN_FONT_SIZE = 56;

/** Shrinks the text until its longest word fits on a line, and all of it on about two. */
function getHeadlineSize(text: string): number {
  const requiredLength = Math.max(text.length / 2, ...text.split(' ').map((word) => word.length));
  return Math.max(MIN_FONT_SIZE, MAX_FONT_SIZE * Math.min(1, LINE_LENGTH / requiredLength));
}

/** Who is up, in the primary fill; otherwise who is next, in its tint. */
export function TurnCard({ board }: { board: BoardRead }): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { scale } = useDisplayScale();
  const [offeredRep, ...otherOfferedReps] = board.reps.filter((rep) => rep.state === 'pending_accept');
  const nextRep = findRep(board, board.next_rep_id);
  const isFloorEmpty = board.reps.every((rep) => rep.state === 'off');
  const headline = (offeredRep ?? nextRep)?.display_name ?? t(isFloorEmpty ? 'display.noReps' : 'display.noFreeRep');
  const backgroundColor = offeredRep ? colors.primaryFill : nextRep ? tones.primary.tint : colors.surface;
  const accentColor = offeredRep ? 'onFill' : nextRep ? 'primary' : 'secondaryText';

  return (
    <View role="status" style={[styles.card, { backgroundColor, borderRadius: 32 * scale, padding: 48 * scale }]}>
      <FadeIn key={`${offeredRep?.user_id} ${headline}`} style={[styles.content, { gap: 12 * scale }]}>
        <View style={[styles.overline, { gap: 16 * scale }]}>
          <Icon name={offeredRep ? 'bell-ring' : 'rotate-right'} size={56 * scale} color={accentColor} />
          <DisplayText size={52} variant="title" color={accentColor}>
            {t(offeredRep ? 'display.upNow' : 'display.nextUp')}
          </DisplayText>
        </View>
        <DisplayText
          size={getHeadlineSize(headline)}
          variant="title"
          color={offeredRep ? 'onFill' : 'text'}
          numberOfLines={3}
        >
          {headline}
        </DisplayText>
        {!!offeredRep?.accept_deadline_at && (
          <>
            <DisplayText size={48} variant="figure" color="onFill" aria-live="off">
              <Countdown
                deadline={offeredRep.accept_deadline_at}
                format={(seconds) => t('display.secondsToAccept', { seconds })}
              />
            </DisplayText>
            {otherOfferedReps.length > 0 && (
              <DisplayText size={40} variant="bodyMedium" color="onFill">
                {t('display.alsoUp', { names: otherOfferedReps.map((rep) => rep.display_name).join(', ') })}
              </DisplayText>
            )}
            {nextRep && (
              <DisplayText size={40} variant="bodyMedium" color="onFill">
                {t('display.then', { name: nextRep.display_name })}
              </DisplayText>
            )}
          </>
        )}
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  content: { justifyContent: 'center' },
  overline: { flexDirection: 'row', alignItems: 'center' },
});
