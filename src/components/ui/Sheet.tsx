import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { SCREEN_MARGIN } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content holds a virtualised list, which must not be nested in a scroll view. */
  isScrollable?: boolean;
}

function SheetPanel({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: PropsWithChildren<SheetPanelProps>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="min-h-4 grow" />
      <View
        onAccessibilityEscape={onClose}
        className="shrink gap-3 rounded-t-card border border-b-0 border-outline bg-background px-4 pt-4"
        style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
      >
        <View className="flex-row items-center gap-3 pl-1">
          <Text variant="heading" role="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3">
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Sheet({
  isOpen,
  ...panelProps
}: PropsWithChildren<SheetPanelProps & { isOpen: boolean }>): ReactNode {
  const { colorVariables } = useTheme();
  // It opens in an interruptible render, and closes at once, since a navigation may follow.
  const hasOpened = useDeferredValue(isOpen, false);
  return (
    <Modal
      visible={isOpen && hasOpened}
      onRequestClose={panelProps.onClose}
      aria-label={panelProps.title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View className="flex-1 bg-scrim" style={colorVariables}>
        {/* The sheet fills the window, whereas the iOS modal screen that opens it has no top inset. */}
        <SafeAreaProvider>
          <SheetPanel {...panelProps} />
        </SafeAreaProvider>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
