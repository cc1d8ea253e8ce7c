import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusalRow } from '@/components/recovery/refusal/RefusalRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { useTrackedRefusals } from '@/hooks/recovery/useTrackedRefusals';

export function RefusalsScreen(): ReactNode {
  const { t } = useTranslation('recovery');
  const navigation = useNavigation();
  const trackedRefusals = useTrackedRefusals();
  return (
    <Screen
      title={t('refusals.title')}
      footer={
        <Button icon="add" label={t('refusals.add')} onPress={() => navigation.navigate('RefusalEditor')} />
      }
    >
      {trackedRefusals.length === 0 ? (
        <EmptyState
          illustration="calendar"
          title={t('refusals.empty.title')}
          message={t('refusals.empty.message')}
        />
      ) : (
        <ListGroup>
          {trackedRefusals.map((tracked) => (
            <RefusalRow key={tracked.refusal.id} {...tracked} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
