import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useRecords } from '@/hooks/records/useRecords';

import { ReportErrorRow } from './ReportErrorRow';

export function HomeLinks(): ReactNode {
  const { t } = useTranslation(['verdict', 'path']);
  const navigation = useNavigation();
  const yearCount = new Set(useRecords('year').map(({ label }) => label)).size;
  return (
    <ListGroup>
      {yearCount > 0 && (
        <>
          <ListRow
            icon="school"
            title={t('path:title')}
            subtitle={t('home.pathHint', { count: yearCount })}
            onPress={() => navigation.navigate('Path')}
          />
          <ListRow
            icon="sparkles"
            tone="atRisk"
            title={t('home.whatIf')}
            subtitle={t('home.whatIfHint')}
            onPress={() => navigation.navigate('WhatIf')}
          />
        </>
      )}
      <ListRow
        icon="shield-checkmark"
        tone="eligible"
        title={t('home.recovery')}
        subtitle={t('home.recoveryHint')}
        onPress={() => navigation.navigate('RecoveryPlan')}
      />
      <ReportErrorRow origin="Home" />
    </ListGroup>
  );
}
