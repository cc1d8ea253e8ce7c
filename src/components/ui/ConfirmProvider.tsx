import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { ConfirmContext, type ConfirmRequest } from '@/contexts/ConfirmContext';
import { useTheme } from '@/contexts/ThemeContext';
import { RADII } from '@/theme/tokens';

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
  return (
    <Dialog
      visible
      onDismiss={() => onAnswer(false)}
      style={{
        backgroundColor: colors.background,
        borderColor: colors.outline,
        borderWidth: 1,
        borderRadius: RADII.card,
        maxHeight: '90%',
      }}
    >
      <ScrollView role="alertdialog" aria-label={request.title} contentContainerClassName="gap-3 px-6 pb-4">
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
    </Dialog>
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
      {children}
      {request && (
        <Portal>
          <ConfirmDialog request={request} onAnswer={answerRequest} />
        </Portal>
      )}
    </ConfirmContext>
  );
}
