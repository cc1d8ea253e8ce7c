import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchGroups } from '@/components/recovery/MatchGroups';
import { getExemptionStyle } from '@/components/recovery/matchStyles';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ExemptionMatch } from '@/domain/recovery/exemptions';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useExemptionMatches } from '@/hooks/recovery/useMatches';

export function ExemptionsScreen(): ReactNode {
  const { t } = useTranslation('recovery');
  const { formatDate, localize } = useFormatters();
  const navigation = useNavigation();
  const matches = useExemptionMatches();

  function renderRow({ entry, dueDate, isClosed }: ExemptionMatch): ReactNode {
    return (
      <ListRow
        key={entry.code}
        {...getExemptionStyle(entry.code)}
        title={localize(entry.title)}
        subtitle={
          dueDate
            ? t(isClosed ? 'exemptions.closed' : 'exemptions.until', { date: formatDate(dueDate) })
            : localize(entry.decidedBy)
        }
        onPress={() => navigation.navigate('Exemption', { code: entry.code })}
      />
    );
  }

  return (
    <Screen title={t('exemptions.title')}>
      <Text color="onSurfaceVariant" className="px-1">
        {t('exemptions.intro')}
      </Text>
      <MatchGroups section="exemptions" matches={matches} renderRow={renderRow} />
    </Screen>
  );
}
