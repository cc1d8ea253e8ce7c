import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { StatusBadge } from '@/components/verdict/StatusBadge';
import type { StoredVerdict } from '@/domain/records';
import { listCausingVersions, sortNewestFirst } from '@/domain/rules/history';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRecords } from '@/hooks/records/useRecords';
import { useRuleSet } from '@/hooks/records/useRuleSet';

const INITIAL_ENTRY_COUNT = 3;
const PAGE_SIZE = 10;

function HistoryRow({ verdict }: { verdict: StoredVerdict }): ReactNode {
  const { t } = useTranslation(['admin', 'verdict']);
  const { formatDate, localize } = useFormatters();
  const { status, reason, creditsCounted, creditsRequired, targetYear, ruleSetVersion, computedAt } = verdict;
  const causingVersions = listCausingVersions(verdict, useRuleSet());

  return (
    <View accessible className="gap-1 border-t border-outline pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusBadge status={status} size="small" />
        {creditsRequired > 0 && (
          <Text weight="semibold">
            {t('verdictHistory.credits', { count: creditsCounted, required: creditsRequired })}
          </Text>
        )}
      </View>
      <Text>{t(`verdict:reason.${reason}`)}</Text>
      {causingVersions.map(({ version, changeNote }) => (
        <Text key={version} variant="caption" color="link">
          {t('verdictHistory.newRules', { note: localize(changeNote) })}
        </Text>
      ))}
      <Text variant="caption" color="onSurfaceVariant">
        {t('verdictHistory.details', {
          date: formatDate(computedAt, 'medium'),
          targetYear,
          version: ruleSetVersion,
        })}
      </Text>
    </View>
  );
}

/** The verdicts that the server has stored, newest first. */
export function VerdictHistory(): ReactNode {
  const { t } = useTranslation('admin');
  const verdicts = useRecords('verdict');
  const entries = useMemo(() => sortNewestFirst(verdicts), [verdicts]);
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);

  return (
    <Card title={t('verdictHistory.title')}>
      {entries.length === 0 && <Text color="onSurfaceVariant">{t('verdictHistory.empty')}</Text>}
      {entries.slice(0, visibleCount).map((entry) => (
        <HistoryRow key={entry.id} verdict={entry} />
      ))}
      {entries.length > visibleCount && (
        <Button
          variant="ghost"
          label={t('verdictHistory.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
