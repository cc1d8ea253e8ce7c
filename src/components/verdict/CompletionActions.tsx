import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Verdict } from '@/domain/eligibility';

/** Names what an incomplete verdict lacks, and leads to it. */
export function CompletionActions({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation(['verdict', 'path']);
  const navigation = useNavigation();
  if (verdict.reason === 'duplicate_year') {
    return <Button label={t('home.resolveDuplicate')} onPress={() => navigation.navigate('Path')} />;
  }
  return verdict.missingFields.map(({ field, yearId, yearLabel }) =>
    field === 'years' || yearId === null ? (
      <Button
        key={field}
        label={t('path:addFirstYear')}
        icon="add"
        onPress={() => navigation.navigate('YearEditor')}
      />
    ) : (
      <ListGroup key={yearId + field}>
        <ListRow
          icon="create-outline"
          tone="incomplete"
          title={t(`missingField.${field}`)}
          subtitle={yearLabel ?? undefined}
          onPress={() => navigation.navigate('YearEditor', { yearId })}
        />
      </ListGroup>
    ),
  );
}
