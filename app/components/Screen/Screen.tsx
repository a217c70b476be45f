import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';
import { useLayout } from '@/hooks/useLayout';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScrollOverflow } from '@/hooks/useScrollOverflow';

interface ScreenProps {
  children: ReactNode;
  /** The main actions. They stay at the bottom of a phone, above the keyboard. */
  footer?: ReactNode;
  width?: 'form' | 'full';
  /** Set to false when a child is a virtualized list, which scrolls itself. */
  scrollable?: boolean;
  centered?: boolean;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  footer,
  width = 'full',
  scrollable = true,
  centered,
  onRefresh,
  scrollRef,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // KeyboardAvoidingView measures itself in its parent, and misses a banner above the screen.
  const keyboardOffset = useSafeAreaFrame().y;
  const { isCompact, isWide } = useLayout();
  const refreshControl = useRefreshControl(onRefresh);
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined && !isWide;

  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  const paddingHorizontal = isCompact ? spacing.lg : spacing.xl;
  const maxWidth = (width === 'form' ? sizes.formWidth : sizes.contentWidth) + 2 * paddingHorizontal;
  const columnStyle = [styles.column, { maxWidth, paddingHorizontal }];
  const contentStyle = [columnStyle, styles.content, !isCompact && styles.spaciousContent];
  // On a tall, wide window the footer follows the form instead of sitting far below it.
  const isFooterAdjacent = isWide && !!footer && !centered;
  const isFooterOverContent = !scrollable || isOverflowing;

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {/* Edge-to-edge Android does not resize the window for the keyboard, so it needs the padding as iOS does. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.fill}>
        {scrollable ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            {...measurementProps}
            style={isFooterAdjacent && styles.fitContent}
            contentContainerStyle={[contentStyle, styles.scrollContent, centered && styles.centered]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.fill]}>{children}</View>
        )}
        {!!footer && (
          <View style={[columnStyle, styles.footer, isFooterOverContent && styles.footerDivider]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { paddingTop: spacing.lg, gap: spacing.md },
  spaciousContent: { paddingTop: spacing.xl, gap: spacing.lg },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
  fitContent: { flexGrow: 0 },
  centered: { justifyContent: 'center' },
  footer: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  footerDivider: { borderColor: colors.border },
}));
