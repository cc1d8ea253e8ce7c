import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NextStepCard } from '@/components/recovery/NextStepCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Disclaimer } from '@/components/verdict/Disclaimer';
import { isPossibleMatch } from '@/domain/recovery/matcher';
import { useRecords } from '@/hooks/records/useRecords';
import { useAidMatches, useExemptionMatches } from '@/hooks/recovery/useMatches';
import { useTrackedRefusals } from '@/hooks/recovery/useTrackedRefusals';

export function RecoveryPlanScreen(): ReactNode {
  const { t } = useTranslation('recovery');
  const navigation = useNavigation();
  const optionCount = useExemptionMatches().filter(isPossibleMatch).length;
  const aidCount = useAidMatches().filter(isPossibleMatch).length;
  const draftCount = useRecords('letter').length;
  const trackedRefusals = useTrackedRefusals();
  const refusalCount = trackedRefusals.filter(({ isOpen }) => isOpen).length;
  return (
    <Screen title={t('plan.title')}>
      <NextStepCard />
      <ListGroup title={t('plan.procedures')}>
        <ListRow
          icon="shield-checkmark"
          tone="eligible"
          title={t('exemptions.title')}
          subtitle={t('plan.optionCount', { count: optionCount })}
          onPress={() => navigation.navigate('Exemptions')}
        />
        <ListRow
          icon="wallet"
          tone="atRisk"
          title={t('aid.title')}
          subtitle={t('plan.aidCount', { count: aidCount })}
          onPress={() => navigation.navigate('Aid')}
        />
        <ListRow
          icon="create"
          tone="incomplete"
          title={t('plan.letterTitle')}
          subtitle={draftCount > 0 ? t('plan.draftCount', { count: draftCount }) : t('plan.letterHint')}
          onPress={() => navigation.navigate('Letters')}
        />
        <ListRow
          icon="document-text"
          title={t('record.title')}
          subtitle={t('plan.recordHint')}
          onPress={() => navigation.navigate('AcademicRecord')}
        />
      </ListGroup>
      <ListGroup title={t('plan.trouble')}>
        <ListRow
          icon="timer"
          tone="notEligible"
          title={t('plan.refusalTitle')}
          subtitle={
            refusalCount > 0 ? t('plan.refusalCount', { count: refusalCount }) : t('plan.refusalHint')
          }
          onPress={() =>
            trackedRefusals.length > 0
              ? navigation.navigate('Refusals')
              : navigation.navigate('RefusalEditor')
          }
        />
        <ListRow
          icon="chatbubbles"
          tone="eligible"
          title={t('contacts.title')}
          subtitle={t('plan.contactsHint')}
          onPress={() => navigation.navigate('Contacts')}
        />
      </ListGroup>
      <Disclaimer />
    </Screen>
  );
}
