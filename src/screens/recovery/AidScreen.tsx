import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AidSummaryCard } from '@/components/recovery/AidSummaryCard';
import { MatchGroups } from '@/components/recovery/MatchGroups';
import { AID_CATEGORY_STYLES } from '@/components/recovery/matchStyles';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { Schemas } from '@/domain/records';
import { isPossibleMatch, type Match } from '@/domain/recovery/matcher';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useAidMatches } from '@/hooks/recovery/useMatches';
import { useMatchReasons } from '@/hooks/recovery/useMatchReasons';

export function AidScreen(): ReactNode {
  const { t } = useTranslation('recovery');
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const matches = useAidMatches();
  const listReasons = useMatchReasons();

  function renderRow({ entry, answer, conditions }: Match<Schemas['AidEntry']>): ReactNode {
    // An entry's conditions run from the general to the particular, so the last one says the most.
    const reason = listReasons(conditions)
      .filter((item) => item.answer === answer)
      .at(-1);
    return (
      <ListRow
        key={entry.code}
        {...AID_CATEGORY_STYLES[entry.category]}
        title={localize(entry.title)}
        subtitle={reason?.text ?? t('matches.noCondition')}
        onPress={() => navigation.navigate('AidEntry', { code: entry.code })}
      />
    );
  }

  return (
    <Screen title={t('aid.title')}>
      <AidSummaryCard possibleCount={matches.filter(isPossibleMatch).length} />
      <MatchGroups section="aid" matches={matches} renderRow={renderRow} />
      <Notice message={t('aid.notice')} />
    </Screen>
  );
}
