import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactTile } from '@/components/recovery/ContactTile';
import { Screen } from '@/components/ui/Screen';
import { useRuleSet } from '@/hooks/records/useRuleSet';

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation('recovery');
  const { contacts } = useRuleSet();
  return (
    <Screen title={t('contacts.title')}>
      {contacts.map((contact) => (
        <ContactTile key={contact.code} contact={contact} />
      ))}
    </Screen>
  );
}
