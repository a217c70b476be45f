import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Avatar } from '@/components/Avatar/Avatar';
import { Icon } from '@/components/Icon/Icon';
import { Touchable } from '@/components/Touchable/Touchable';
import type { Tone } from '@/config/colors';
import type { IconName } from '@/config/icons';
import { radius, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';
import { SurfaceContext } from '@/hooks/useControlBackground';

export interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** A bold figure at the right, such as a duration. */
  value?: ReactNode;
  /** Content at the right that is not interactive, such as a `Badge`. */
  accessory?: ReactNode;
  /** An interactive element at the far right. It is outside the row's own button, because buttons cannot nest. */
  control?: ReactNode;
  chevron?: boolean;
  /** `plain` has no card of its own, for rows inside a `Card`. */
  appearance?: 'card' | 'plain' | 'warning' | 'selected' | 'dimmed';
  onPress?: () => void;
  'aria-label'?: string;
}

/** With less room than this, the accessory wraps under the text instead of squeezing it. */
const MIN_TEXT_WIDTH = 104;

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  accessory,
  control,
  chevron,
  appearance = 'card',
  onPress,
  'aria-label': ariaLabel,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const contentStyle = [
    styles.content,
    appearance === 'plain' && styles.plainContent,
    !!control && styles.contentBeforeControl,
  ];
  const content = (
    <>
      {leading ?? (icon && <Avatar icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyMedium" color={appearance === 'dimmed' ? 'secondaryText' : 'text'}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
        {accessory}
        {value != null && <AppText variant="bodyBold">{value}</AppText>}
      </View>
      {chevron && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );

  return (
    <SurfaceContext value>
      <View style={[styles.row, styles[appearance]]}>
        {onPress ? (
          <Touchable aria-label={ariaLabel} onPress={() => onPress()} style={contentStyle}>
            {content}
          </Touchable>
        ) : (
          <View style={contentStyle}>{content}</View>
        )}
        {control}
      </View>
    </SurfaceContext>
  );
}

const BORDER_WIDTH = 1.5;

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  card: { backgroundColor: colors.surface },
  plain: { borderWidth: 0 },
  warning: { backgroundColor: colors.surface, borderColor: colors.warningBorder },
  selected: { backgroundColor: tones.primary.tint, borderColor: tones.primary.foreground },
  // An outline instead of a lower opacity, which would take the text under a contrast of 4.5.
  dimmed: { backgroundColor: colors.background, borderColor: colors.border, borderStyle: 'dashed' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card - BORDER_WIDTH,
  },
  plainContent: { minHeight: 0, paddingHorizontal: 0, paddingVertical: spacing.xs },
  contentBeforeControl: { paddingRight: 0 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
}));
