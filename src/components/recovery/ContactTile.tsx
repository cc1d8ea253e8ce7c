import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SourceLink } from '@/components/verdict/SourceLink';
import { useServices } from '@/contexts/ServicesContext';
import type { Schemas } from '@/domain/records';
import { useReportFailure } from '@/hooks/app/useAction';
import { useFormatters } from '@/hooks/app/useFormatters';

export function ContactTile({
  contact: { title, description, phone, sourceId },
}: {
  contact: Schemas['Contact'];
}): ReactNode {
  const { t } = useTranslation('recovery');
  const { localize } = useFormatters();
  const { openUrl } = useServices();
  const reportFailure = useReportFailure(t('contacts.callFailed', { phone }));
  if (!phone) {
    return (
      <Notice icon="chatbubbles-outline" title={localize(title)} message={localize(description)}>
        {sourceId && <SourceLink sourceId={sourceId} />}
      </Notice>
    );
  }
  return (
    <Card tone="eligible" title={localize(title)}>
      <Text color="onSurfaceVariant">{localize(description)}</Text>
      <Button
        icon="call"
        label={t('contacts.call', { phone })}
        onPress={() => void openUrl(`tel:${phone.replace(/ /g, '')}`).catch(reportFailure)}
      />
    </Card>
  );
}
