import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useFlaggedChangeActions } from '@/hooks/settings/useFlaggedChangeActions';
import { toTypedEntity, type FlaggedRecord, type RejectionReason } from '@/services/storage/storedRecord';

import { describeEntity } from './describeEntity';

const MAX_CONTENT_LINE_COUNT = 8;

function getExplanationKey({
  rejection,
  entity,
}: FlaggedRecord): RejectionReason | 'restored' | 'deletionRefused' {
  if (rejection.reason === 'corrupt') return entity ? 'restored' : 'corrupt';
  return rejection.entity ? rejection.reason : 'deletionRefused';
}

export function FlaggedChangeCard({ record }: { record: FlaggedRecord }): ReactNode {
  const { t } = useTranslation('settings');
  const formatters = useFormatters();
  const { resend, copy, dismiss } = useFlaggedChangeActions(record);
  const entity = record.rejection.entity ?? record.entity;
  const content = entity && describeEntity(toTypedEntity(record.type, entity), t, formatters).join('\n');

  return (
    <Card title={t(`recordType.${record.type}`)}>
      <Text color="onSurfaceVariant">{t(`flagged.explanation.${getExplanationKey(record)}`)}</Text>
      {content ? (
        <Tile>
          <Text numberOfLines={MAX_CONTENT_LINE_COUNT}>{content}</Text>
        </Tile>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {record.rejection.reason === 'forbidden' && (
          <Button label={t('flagged.resend')} className="w-full" onPress={resend} />
        )}
        {content && record.rejection.entity ? (
          <Button
            label={t('flagged.copy')}
            icon="copy-outline"
            variant="secondary"
            className="grow"
            onPress={() => copy(content)}
          />
        ) : null}
        <Button
          label={t('flagged.dismiss')}
          icon="checkmark"
          variant="secondary"
          className="grow"
          onPress={dismiss}
        />
      </View>
    </Card>
  );
}
