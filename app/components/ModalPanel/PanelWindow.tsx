import { useEffect, useState, type Context, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { hasOpenPanel, useOpenPanelRegistration } from './openPanels';

// React Native's TypeScript types omit this static property.
const { Context: ScrollViewContext } = ScrollView as unknown as { Context: Context<null> };

interface PanelWindowProps {
  title: string;
  onRequestClose: () => void;
  children: ReactNode;
}

function StackedWindow({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      {/* As in a Modal, a list in here is not nested in the enclosing scroll view. */}
      <ScrollViewContext value={null}>{children}</ScrollViewContext>
    </FullWindowOverlay>
  );
}

/**
 * Covers the window while mounted. On iOS, a Modal is not presented while another is closing, and a Modal that closes
 * together with a nested one stays on screen and blocks all touches. So only the first panel is a Modal there.
 */
export function PanelWindow({ title, onRequestClose, children }: PanelWindowProps): ReactElement {
  const [isStacked] = useState(() => Platform.OS === 'ios' && hasOpenPanel());
  useOpenPanelRegistration(onRequestClose);
  // The enclosing screen's insets may exclude the status bar.
  const content = <SafeAreaProvider>{children}</SafeAreaProvider>;

  if (isStacked) {
    return <StackedWindow>{content}</StackedWindow>;
  }
  return (
    <Modal
      visible
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
