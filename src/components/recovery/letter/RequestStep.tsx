import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatAcademicYear, getCurrentStartYear } from '@/domain/eligibility';
import { findSupportingVerdict } from '@/domain/recovery/letter/ownCount';
import { useToday } from '@/hooks/calendar/useToday';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { usePrematureNoticeError } from '@/hooks/recovery/usePrematureNoticeError';
import { useStudentRecord } from '@/hooks/recovery/useStudentRecord';

import { LetterDateField, LetterTextField, type LetterStepProps } from './LetterFieldInputs';

function ChangeFields(props: LetterStepProps): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'letters.changeKind' });
  const options = (['reorient', 'lighten_term', 'lighten_grounds'] as const).map((value) => ({
    value,
    label: t(`${value}.title`),
    description: t(`${value}.hint`),
  }));
  return (
    <>
      <ChoiceList
        label={t('label')}
        options={options}
        value={props.fields.changeKind ?? null}
        onChange={(changeKind) => props.onChange({ changeKind })}
      />
      {props.fields.changeKind === 'reorient' && <LetterTextField {...props} name="newProgramme" />}
    </>
  );
}

function ChallengeFields(props: LetterStepProps): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'letters.contest' });
  const isSupported = findSupportingVerdict({ ...useStudentRecord(), fields: props.fields }) !== null;
  const isContested = props.fields.contestsStatus === 'yes';
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('title')}
          subtitle={t('hint')}
          value={isContested}
          onChange={(value) => props.onChange({ contestsStatus: value ? 'yes' : 'no' })}
        />
      </ListGroup>
      {isContested && !isSupported && (
        <Notice tone="atRisk" icon="alert-circle-outline" message={t('unsupported')} />
      )}
      {isContested && isSupported && (
        <Notice tone="eligible" icon="checkmark-circle-outline" message={t('supported')} />
      )}
      {isContested && <LetterTextField {...props} name="argument" />}
    </>
  );
}

function FormalNoticeFields(props: LetterStepProps): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'letters.unanswered' });
  const error = usePrematureNoticeError(props);
  return (
    <>
      <LetterDateField {...props} name="appealSentDate" error={error} />
      <ListGroup>
        <SwitchRow
          title={t('title')}
          subtitle={t('hint')}
          value={props.fields.isUnanswered === 'yes'}
          onChange={(value) => props.onChange({ isUnanswered: value ? 'yes' : 'no' })}
        />
      </ListGroup>
    </>
  );
}

export function RequestStep(props: LetterStepProps): ReactNode {
  const { t } = useTranslation('recovery');
  const { kind, fields, onChange } = props;
  const startYear = getCurrentStartYear(useToday(), useRuleSet());
  const yearLabels = new Set([
    formatAcademicYear(startYear),
    formatAcademicYear(startYear + 1),
    fields.academicYear ?? '',
  ]);
  return (
    <>
      {kind === 'programme_change' && <ChangeFields {...props} />}
      <LetterTextField {...props} name="programme" />
      <ChoiceChips
        label={t('letters.academicYear')}
        options={[...yearLabels]
          .filter(Boolean)
          .sort()
          .map((label) => ({ value: label, label }))}
        value={fields.academicYear ?? null}
        onChange={(academicYear) => onChange({ academicYear })}
      />
      {(kind === 'internal_appeal' || kind === 'formal_notice') && (
        <LetterDateField {...props} name="decisionDate" />
      )}
      {kind === 'formal_notice' && <FormalNoticeFields {...props} />}
      {kind === 'internal_appeal' && <ChallengeFields {...props} />}
      <LetterTextField {...props} name="institution" />
      <LetterTextField {...props} name="addressee" />
    </>
  );
}
