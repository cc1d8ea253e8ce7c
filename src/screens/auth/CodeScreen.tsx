import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeInput } from '@/components/auth/CodeInput';
import { describeDelay, describeFailure } from '@/components/auth/describeFailure';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { SIGN_IN_CODE_LENGTH } from '@/domain/input/signIn';
import { useAction } from '@/hooks/app/useAction';
import { useCodeEntry } from '@/hooks/auth/useCodeEntry';

export function CodeScreen({
  email,
  resendAfterSeconds,
}: {
  email: string;
  resendAfterSeconds: number;
}): ReactNode {
  const { t } = useTranslation('auth');
  const { documents } = useServices();
  const entry = useCodeEntry(email, resendAfterSeconds);
  const paste = useAction(
    async () => entry.changeCode(await documents.readClipboardText()),
    t('code.pasteFailed'),
  );

  return (
    <Screen
      title={t('code.title')}
      footer={
        <Button
          label={entry.failure?.kind === 'unreachable' ? t('retry') : t('code.submit')}
          isDisabled={entry.code.length < SIGN_IN_CODE_LENGTH}
          isLoading={entry.isVerifying}
          onPress={entry.verifyCode}
        />
      }
    >
      <Text color="onSurfaceVariant" className="px-1 pb-3">
        {t('code.message', { email })}
      </Text>
      <CodeInput
        label={t('code.label')}
        code={entry.code}
        error={entry.failure ? describeFailure(entry.failure, t) : undefined}
        onChange={entry.changeCode}
      />
      <Button variant="ghost" icon="clipboard-outline" label={t('code.paste')} onPress={paste.run} />
      {entry.secondsUntilResend > 0 ? (
        <Text color="onSurfaceVariant" className="py-3 text-center">
          {t('code.resendIn', { delay: describeDelay(entry.secondsUntilResend, t) })}
        </Text>
      ) : (
        <Button
          variant="ghost"
          icon="refresh"
          label={t('code.resend')}
          isLoading={entry.isResending}
          onPress={entry.resendCode}
        />
      )}
    </Screen>
  );
}
