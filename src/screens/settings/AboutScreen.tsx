import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Illustration } from '@/components/artwork/Illustration';
import { SourcesCard } from '@/components/settings/SourcesCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  return (
    <Screen title={t('title')}>
      <View className="items-center gap-2 px-4 pb-2">
        <Illustration name="milestone" size={160} />
        <Text variant="heading" className="text-center">
          {t('tagline')}
        </Text>
      </View>
      <Notice title={t('unofficialTitle')} message={t('unofficial')} />
      <ListGroup title={t('promises')}>
        <ListRow icon="gift" tone="eligible" title={t('free')} subtitle={t('freeHint')} />
        <ListRow
          icon="eye-off"
          tone="eligible"
          title={t('noAdvertising')}
          subtitle={t('noAdvertisingHint')}
        />
      </ListGroup>
      <ListGroup title={t('stored')}>
        <ListRow icon="cloud" tone="incomplete" title={t('inAccount')} subtitle={t('inAccountHint')} />
        <ListRow icon="phone-portrait" tone="incomplete" title={t('onDevice')} subtitle={t('onDeviceHint')} />
        <ListRow icon="key" tone="incomplete" title={t('control')} subtitle={t('controlHint')} />
      </ListGroup>
      <SourcesCard />
    </Screen>
  );
}
