import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/app/useAction';

/** The keys of the local values that have a message of their own. */
const NAMED_KEYS = ['unsentReports', 'runningSession', 'ruleDraft'] as const;

/** Says which device-only values could not be read. Usually renders nothing. */
export function UnreadableValuesNotice(): ReactNode {
  const { t } = useTranslation('settings');
  const { localValues } = useAccount();
  const texts = useSyncExternalStore(localValues.subscribe, () => localValues.getUnreadableTexts());
  const dismiss = useAction(() => localValues.dismissUnreadableTexts());

  const kinds = new Set(
    Object.keys(texts).map((key) => NAMED_KEYS.find((namedKey) => namedKey === key) ?? ('other' as const)),
  );
  if (kinds.size === 0) return null;
  const message = [...kinds].map((kind) => t(`unreadable.${kind}`)).join('\n');
  return (
    <Notice icon="alert-circle" tone="atRisk" title={t('unreadable.title')} message={message}>
      <Button label={t('unreadable.dismiss')} variant="secondary" className="mt-2" onPress={dismiss.run} />
    </Notice>
  );
}
