import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Subject } from '@/domain/records';

interface SubjectBadgeProps {
  subject: Subject;
  isRequired?: boolean;
}

/** The result of a subject, or else that eligibility depends on it. */
export function SubjectBadge({ subject: { status, hasResit }, isRequired }: SubjectBadgeProps): ReactNode {
  const { t } = useTranslation('courses');
  if (status === 'planned') return isRequired && <Badge label={t('required')} tone="atRisk" />;
  if (status !== 'failed')
    return <Badge label={t(`status.${status}`)} tone="eligible" icon="checkmark-circle" />;
  if (hasResit) return <Badge label={t('resitBadge')} tone="atRisk" icon="refresh" />;
  return <Badge label={t('status.failed')} tone="notEligible" icon="close-circle" />;
}
