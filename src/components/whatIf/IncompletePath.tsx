import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function IncompletePath(): ReactNode {
  const { t } = useTranslation('whatIf');
  const navigation = useNavigation();
  return (
    <EmptyState illustration="path" title={t('incomplete.title')} message={t('incomplete.message')}>
      <Button label={t('incomplete.action')} onPress={() => navigation.navigate('Path')} />
    </EmptyState>
  );
}
