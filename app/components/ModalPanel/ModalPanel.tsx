import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText/AppText';
import { FadeIn } from '@/components/FadeIn/FadeIn';
import { IconButton } from '@/components/IconButton/IconButton';
import { radius, sizes, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';
import { SurfaceContext } from '@/hooks/useControlBackground';
import { useLayout } from '@/hooks/useLayout';
import { useScrollOverflow } from '@/hooks/useScrollOverflow';

import { DiscardPrompt } from './DiscardPrompt';
import { PanelWindow } from './PanelWindow';

export interface ModalPanelProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop, Escape and Android's back button. */
  onClose: () => void;
  /** Asks before closing. */
  hasUnsavedInput?: boolean;
  /** Set to false when a child is a virtualized list. The panel then has a fixed height. */
  scrollable?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

function PanelLayout({
  title,
  subtitle,
  onClose,
  scrollable = true,
  footer,
  children,
}: Omit<ModalPanelProps, 'visible' | 'hasUnsavedInput'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const isFooterOverContent = !scrollable || isOverflowing;

  return (
    <SurfaceContext value={false}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.frame, !isCompact && styles.dialogFrame, { paddingTop: insets.top + spacing.xl }]}>
          <FadeIn
            offsetY={isCompact ? 48 : 12}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isCompact ? { paddingBottom: insets.bottom + spacing.xs } : styles.dialog,
              !scrollable && styles.fixedHeight,
            ]}
          >
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText role="heading" aria-level={2} variant="heading">
                  {title}
                </AppText>
                {!!subtitle && (
                  <AppText variant="caption" color="secondaryText">
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton icon="close" label={t('common.close')} color="secondaryText" onPress={onClose} />
            </View>
            {scrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                {...measurementProps}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.fill]}>{children}</View>
            )}
            {!!footer && <View style={[styles.footer, isFooterOverContent && styles.footerDivider]}>{footer}</View>}
          </FadeIn>
        </View>
        {/* After the panel, so that a browser's initial focus goes into the panel. */}
        <FadeIn offsetY={0} style={[StyleSheet.absoluteFill, styles.scrim]}>
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
        </FadeIn>
      </KeyboardAvoidingView>
    </SurfaceContext>
  );
}

/** A panel from the bottom of a phone, and a centered dialog on larger screens. */
export function ModalPanel({
  visible,
  onClose,
  hasUnsavedInput,
  footer,
  ...layoutProps
}: ModalPanelProps): ReactElement | null {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard && !(visible && hasUnsavedInput)) {
    setIsConfirmingDiscard(false);
  }
  if (!visible) {
    return null;
  }

  const requestClose = (): void => (hasUnsavedInput ? setIsConfirmingDiscard(true) : onClose());
  const discardPrompt = <DiscardPrompt onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />;

  return (
    <PanelWindow title={layoutProps.title} onRequestClose={requestClose}>
      <PanelLayout {...layoutProps} footer={isConfirmingDiscard ? discardPrompt : footer} onClose={requestClose} />
    </PanelWindow>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, zIndex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  dialogFrame: { justifyContent: 'center', padding: spacing.xl },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.background,
    // A black panel needs an edge to stand out from the black scrim.
    boxShadow: isDark ? `0 0 0 1px ${colors.border}` : `0 8px 40px ${colors.shadow}`,
  },
  dialog: { maxWidth: sizes.formWidth, padding: spacing.sm, paddingTop: 0, borderRadius: radius.panel },
  fixedHeight: { height: 680 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  footerDivider: { borderColor: colors.border },
}));
