import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import type { Match } from '@/domain/recovery/matcher';

interface MatchGroupsProps<Item> {
  section: 'aid' | 'exemptions';
  matches: Item[];
  renderRow: (match: Item) => ReactNode;
}

/** Excluded entries stay listed, last, since an answer can be wrong. */
export function MatchGroups<Item extends Match<unknown>>({
  section,
  matches,
  renderRow,
}: MatchGroupsProps<Item>): ReactNode {
  const { t } = useTranslation('recovery');
  return (['yes', 'unknown', 'no'] as const).map((answer) => {
    const rows = matches.filter((match) => match.answer === answer).map(renderRow);
    return (
      rows.length > 0 && (
        <ListGroup key={answer} title={t(`${section}.groups.${answer}`)}>
          {rows}
        </ListGroup>
      )
    );
  });
}
