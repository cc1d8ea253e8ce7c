import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { SCREEN_MARGIN } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

export function Sheet({
  isOpen,
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const { colorVariables } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      onRequestClose={onClose}
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View className="flex-1 bg-scrim" style={colorVariables}>
        <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top }]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="min-h-4 grow" />
          <View
            className="shrink gap-3 rounded-t-card border border-b-0 border-outline bg-background px-4 pt-4"
            style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
          >
            <View className="flex-row items-center gap-3 pl-1">
              <Text variant="heading" role="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3">
              {children}
            </ScrollView>
            {footer}
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
