import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { describeFailure } from '@/components/auth/describeFailure';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAuth } from '@/contexts/AuthContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { parseEmail } from '@/domain/input/signIn';
import { useAction } from '@/hooks/app/useAction';
import type { AuthState } from '@/services/auth/authService';
import type { SignInFailure } from '@/services/auth/signInFailure';

export type SignedOutState = Extract<AuthState, { status: 'signedOut' }>;

interface EmailScreenProps {
  state: SignedOutState;
  onCodeSent: (email: string, resendAfterSeconds: number) => void;
}

export function EmailScreen({ state, onCodeSent }: EmailScreenProps): ReactNode {
  const { t } = useTranslation('auth');
  const { requestCode } = useAuth();
  const { language } = usePreferences();
  const [text, setText] = useState(state.email ?? '');
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  const request = useAction(async () => {
    const email = parseEmail(text);
    if (email === null) return setFailure({ kind: 'invalidEmail' });
    const result = await requestCode(email, language);
    setFailure(result.kind === 'sent' ? null : result);
    if (result.kind === 'sent') onCodeSent(email, result.resendAfterSeconds);
  });

  return (
    <Screen
      exit={state.reason === null ? 'back' : 'none'}
      footer={
        <>
          <Button
            label={failure?.kind === 'unreachable' ? t('retry') : t('email.submit')}
            isLoading={request.isPending}
            onPress={request.run}
          />
          {failure?.kind === 'rateLimited' && (
            <Button
              variant="ghost"
              label={t('email.hasCode')}
              onPress={() => onCodeSent(parseEmail(text) ?? text, failure.retryAfterSeconds)}
            />
          )}
        </>
      }
    >
      <AuthIntro
        illustration="mail"
        illustrationSize={170}
        title={t('email.title')}
        message={t('email.message')}
      />
      {(state.reason === 'expired' || state.reason === 'deleted') && (
        <Notice message={t(`email.${state.reason}`)} />
      )}
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        error={failure ? describeFailure(failure, t) : undefined}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setFailure(null);
        }}
        onSubmitEditing={() => request.run()}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
    </Screen>
  );
}
