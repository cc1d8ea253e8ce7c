import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function ReportErrorRow({ origin }: { origin: 'Home' | 'Explanation' }): ReactNode {
  const { t } = useTranslation('verdict');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="flag"
      tone="incomplete"
      title={t('home.report')}
      subtitle={t('home.reportHint')}
      onPress={() => navigation.navigate('ReportForm', { origin })}
    />
  );
}
