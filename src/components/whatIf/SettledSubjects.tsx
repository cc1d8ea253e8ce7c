import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubjectBadge } from '@/components/courses/SubjectBadge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { isOpenSubject } from '@/domain/planning/subjects';
import { useCurrentSubjects } from '@/hooks/courses/useCurrentSubjects';
import { useDescribeCredits } from '@/hooks/courses/useDescribeCredits';

import { UnitDot } from './UnitDot';

/** The subjects whose result is final, which no grade can change. */
export const SettledSubjects = memo(function SettledSubjects(): ReactNode {
  const { t } = useTranslation('courses');
  const describeCredits = useDescribeCredits();
  const subjects = useCurrentSubjects().filter((subject) => !isOpenSubject(subject));
  if (subjects.length === 0) return null;
  return (
    <ListGroup title={t('finished')}>
      {subjects.map((subject) => (
        <ListRow
          key={subject.id}
          title={subject.name}
          subtitle={describeCredits(subject)}
          leading={<UnitDot unit={{ subject }} />}
          trailing={<SubjectBadge subject={subject} />}
        />
      ))}
    </ListGroup>
  );
});
