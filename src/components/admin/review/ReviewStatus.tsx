import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import type { DraftIssue } from '@/domain/rules/issues';
import type { RuleWording } from '@/domain/rules/wording';
import type { DraftReview } from '@/hooks/admin/useDraftReview';

import { describeFailure } from '../describeFailure';
import { ImpactCard } from './ImpactCard';

export function ReviewStatus({ review, wording }: { review: DraftReview; wording: RuleWording }): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();

  function openIssue({ section, target, path, code }: DraftIssue): void {
    if (!target) return navigation.navigate('RuleSection', { section });
    navigation.navigate('RuleEntry', {
      section,
      entryKey: target.entryKey,
      errorPath: path.join('.'),
      errorCode: code,
    });
  }

  switch (review.state) {
    case 'checking':
      return (
        <ListGroup>
          <ListRow title={t('review.checking')} leading={<Spinner />} />
        </ListGroup>
      );
    case 'failed':
      return (
        <Notice
          icon="cloud-offline-outline"
          tone="atRisk"
          title={t('review.failed')}
          message={describeFailure(review.error, t)}
        >
          <Button
            variant="ghost"
            label={t('common:actions.retry')}
            onPress={review.retry}
            className="-ml-4 self-start"
          />
        </Notice>
      );
    case 'invalid':
      return (
        <ListGroup title={t('review.issueCount', { count: review.issues.length })}>
          {review.issues.map((issue, index) => {
            const { title, message } = wording.describeIssue(issue);
            return (
              <ListRow
                key={index}
                icon="alert-circle"
                tone="notEligible"
                title={title}
                subtitle={message}
                onPress={issue.target?.isDeleted ? undefined : () => openIssue(issue)}
              />
            );
          })}
        </ListGroup>
      );
    case 'valid':
      return (
        <>
          <ListGroup>
            <ListRow
              icon="checkmark-circle"
              tone="eligible"
              title={t('review.valid')}
              subtitle={t('review.validHint')}
            />
          </ListGroup>
          <ImpactCard impact={review.impact} />
        </>
      );
  }
}
