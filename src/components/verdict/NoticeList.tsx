import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Verdict } from '@/domain/eligibility';
import { describeNotice } from '@/domain/eligibility/wording';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { SourceLink } from './SourceLink';

export function NoticeList({ notices }: Pick<Verdict, 'notices'>): ReactNode {
  const { t } = useTranslation('verdict');
  const navigation = useNavigation();
  const ruleSet = useRuleSet();
  return (
    <>
      <SectionTitle>{t('why.notices')}</SectionTitle>
      {notices.map((notice) => {
        const { title, text } = describeNotice(notice, ruleSet, t);
        const isAboutNationality =
          notice.code === 'nationality_assumed' || notice.code === 'nationality_non_eu';
        return (
          <Notice key={notice.code} icon="help-circle-outline" tone="atRisk" title={title} message={text}>
            <SourceLink
              sourceId={notice.sourceId}
              articleRef={notice.articleRef}
              isCompact
              className="-mb-2"
            />
            {isAboutNationality && (
              <Button
                label={t('why.editNationality')}
                variant="secondary"
                className="mt-1"
                onPress={() => navigation.navigate('EligibilityQuestions')}
              />
            )}
          </Notice>
        );
      })}
    </>
  );
}
