import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function StartSessionButton(): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  return (
    <Button
      label={t('startSession')}
      icon="play"
      onPress={() => navigation.navigate('Tabs', { screen: 'Study' })}
    />
  );
}
