import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import type { Schemas } from '@/domain/records';
import { useReportFailure } from '@/hooks/app/useAction';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocalValue } from '@/hooks/records/useLocalValue';

/** Ticks are keyed by the French text, so a document shared by two exemptions is ticked in both. */
export function EvidenceChecklist({ evidence }: { evidence: Schemas['LocalizedText'][] }): ReactNode {
  const { t } = useTranslation('recovery');
  const { localize } = useFormatters();
  const reportFailure = useReportFailure();
  const [checks, setChecks] = useLocalValue<Record<string, boolean>>('recovery.evidence', {});
  return (
    <Card title={t('exemptions.evidence')}>
      <View>
        {evidence.map((item) => (
          <CheckRow
            key={item.fr}
            label={localize(item)}
            isChecked={checks[item.fr] === true}
            onChange={(isChecked) =>
              void setChecks((current) => ({ ...current, [item.fr]: isChecked })).catch(reportFailure)
            }
          />
        ))}
      </View>
    </Card>
  );
}
