import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/contexts/AuthContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/input/signIn';
import { useAction } from '@/hooks/app/useAction';
import type { SignInFailure } from '@/services/auth/signInFailure';

import { useCountdown } from './useCountdown';

interface CodeEntry {
  code: string;
  /** Verifies the code as soon as it is complete. */
  changeCode: (text: string) => void;
  verifyCode: () => void;
  isVerifying: boolean;
  failure: SignInFailure | null;
  resendCode: () => void;
  isResending: boolean;
  secondsUntilResend: number;
}

export function useCodeEntry(email: string, resendAfterSeconds: number): CodeEntry {
  const { t } = useTranslation('auth');
  const auth = useAuth();
  const { language } = usePreferences();
  const showToast = useShowToast();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const [secondsUntilResend, restartCountdown] = useCountdown(resendAfterSeconds);

  const verification = useAction(async (completeCode: string) =>
    setFailure(await auth.verifyCode(email, completeCode)),
  );

  const resend = useAction(async () => {
    const result = await auth.requestCode(email, language);
    if (result.kind === 'rateLimited') return restartCountdown(result.retryAfterSeconds);
    if (result.kind !== 'sent') return showToast({ message: t('failures.unreachable'), isError: true });
    setCode('');
    setFailure(null);
    restartCountdown(result.resendAfterSeconds);
    showToast({ message: t('code.resent') });
  });

  function changeCode(text: string): void {
    const nextCode = extractSignInCode(text);
    if (nextCode === code) return;
    setCode(nextCode);
    setFailure(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.run(nextCode);
  }

  return {
    code,
    changeCode,
    verifyCode: () => verification.run(code),
    isVerifying: verification.isPending,
    failure,
    resendCode: resend.run,
    isResending: resend.isPending,
    secondsUntilResend,
  };
}
