import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { Touchable } from '@/components/Touchable/Touchable';
import type { IconName } from '@/config/icons';
import { radius, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';

interface HighlightCardProps {
  /** A large figure at the left, such as "#2". */
  figure?: string;
  icon?: IconName;
  overline?: string;
  title?: string;
  message?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The one card in the primary color, for what matters now. Its children use the `onFill` color. */
export function HighlightCard({
  figure,
  icon,
  overline,
  title,
  message,
  onPress,
  children,
  style,
}: HighlightCardProps): ReactElement {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container {...(onPress && { onPress })} style={[styles.card, style]}>
      {!!title && (
        <View style={styles.summary}>
          {!!figure && (
            <AppText variant="heroFigure" color="onFill">
              {figure}
            </AppText>
          )}
          {icon && <Icon name={icon} size={30} color="onFill" />}
          <View style={styles.text}>
            {!!overline && (
              <AppText variant="caption" color="onFill">
                {overline}
              </AppText>
            )}
            <AppText variant="heading" color="onFill">
              {title}
            </AppText>
            {!!message && <AppText color="onFill">{message}</AppText>}
          </View>
          {onPress && <Icon name="chevron-right" size={24} color="onFill" />}
        </View>
      )}
      {children}
    </Container>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.lg, gap: spacing.lg, borderRadius: radius.highlight, backgroundColor: colors.primaryFill },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
}));
