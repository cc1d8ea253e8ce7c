import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmContext, type ConfirmRequest } from '@/contexts/ConfirmContext';
import { useTheme } from '@/contexts/ThemeContext';
import { RADII, SCREEN_MARGIN } from '@/theme/tokens';

import { Button } from './Button';
import { Text } from './Text';

interface OpenRequest extends ConfirmRequest {
  resolve: (isConfirmed: boolean) => void;
}

function ConfirmDialog({
  request,
  onAnswer,
}: {
  request: ConfirmRequest;
  onAnswer: (isConfirmed: boolean) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={t('actions.close')}
      contentContainerStyle={{
        backgroundColor: colors.background,
        borderColor: colors.outline,
        borderWidth: 1,
        borderRadius: RADII.card,
        marginHorizontal: 1.5 * SCREEN_MARGIN,
        // On iOS, Paper applies this to an inner view, where a percentage would be of the dialog's own height.
        maxHeight: frame.height - insets.top - insets.bottom - 2 * SCREEN_MARGIN,
      }}
    >
      <View role="alertdialog" aria-label={request.title} className="shrink pt-6">
        <ScrollView contentContainerClassName="gap-3 px-6 pb-4">
          <Text variant="heading" role="heading">
            {request.title}
          </Text>
          <Text color="onSurfaceVariant">{request.message}</Text>
        </ScrollView>
        <View className="gap-1 px-6 pb-4">
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={request.cancelLabel ?? t('actions.cancel')}
            variant="ghost"
            onPress={() => onAnswer(false)}
          />
        </View>
      </View>
    </Modal>
  );
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<OpenRequest | null>(null);

  const confirm = useCallback((nextRequest: ConfirmRequest) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setRequest({ ...nextRequest, resolve }));
  }, []);

  function answerRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {/* Paper's modal hides the content behind it from VoiceOver only. */}
      <View
        collapsable={false}
        importantForAccessibility={request ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
      {request && (
        <Portal>
          <ConfirmDialog request={request} onAnswer={answerRequest} />
        </Portal>
      )}
    </ConfirmContext>
  );
}
