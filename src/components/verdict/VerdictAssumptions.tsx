import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { getAcademicYearLabel, getStartYear, type Verdict } from '@/domain/eligibility';
import { describeNotice } from '@/domain/eligibility/wording';
import { useToday } from '@/hooks/calendar/useToday';
import { useRollover } from '@/hooks/courses/useRollover';
import { useProfile } from '@/hooks/records/useProfile';
import { useRuleSet } from '@/hooks/records/useRuleSet';

/** What a complete verdict takes for granted, each with the way to settle it. */
export function VerdictAssumptions({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  const { t: translatePath } = useTranslation('path');
  const navigation = useNavigation();
  const ruleSet = useRuleSet();
  const year = getAcademicYearLabel(useToday(), ruleSet);
  const isUnanswered = !useProfile().hasAnsweredEligibilityQuestions;
  // The rollover card already leads to the new year.
  const isRolloverShown = useRollover() !== null;
  const notices = verdict.notices.filter(({ code }) => !isUnanswered || code !== 'nationality_assumed');
  return (
    <>
      {verdict.targetYear === year && !isRolloverShown && (
        <Notice
          icon="calendar-outline"
          tone="atRisk"
          title={t('home.currentYearTitle', { year })}
          message={t('home.currentYearMessage')}
        >
          <Button
            label={translatePath('addYear', { year })}
            className="mt-2"
            onPress={() => navigation.navigate('YearEditor', { startYear: getStartYear(year) })}
          />
        </Notice>
      )}
      {verdict.programme?.name === null && (
        <Notice icon="git-branch-outline" message={t('home.externalYear')} />
      )}
      {(isUnanswered || notices.length > 0) && (
        <ListGroup>
          {isUnanswered && (
            <ListRow
              icon="id-card"
              tone="incomplete"
              title={translatePath('questions.title')}
              subtitle={t('home.questionsHint')}
              onPress={() => navigation.navigate('EligibilityQuestions')}
            />
          )}
          {notices.length > 0 && (
            <ListRow
              icon="help-circle"
              tone="atRisk"
              title={t('home.notices', { count: notices.length })}
              subtitle={notices.map((notice) => describeNotice(notice, ruleSet, t).title).join(' · ')}
              onPress={() => navigation.navigate('Explanation')}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
