import type * as french from '../../fr/recovery/record';

export const record: typeof french.record = {
  title: 'My record as a PDF',
  heading: 'A document to hand to the secretariat',
  summary_one: '{{count}} year, your subjects, your verdict, its count and its sources, on A4.',
  summary_other: '{{count}} years, your subjects, your verdict, its count and its sources, on A4.',
  incomplete: 'Your path is incomplete: the record will say so, and will hold no count.',
  empty: {
    title: 'Your record starts from your path',
    message: 'Add your years to get a document to hand to the secretariat.',
  },
  name: 'First and last name',
  studentNumber: 'Student number',
  identityHint: 'Optional. These two fields stay on this phone.',
  language: 'Language of the document',
  languages: { fr: 'Français', en: 'English' },
  export: 'Export as PDF',
};

export const document: typeof french.document = {
  title: 'Academic record and funding eligibility',
  fileName: 'Jalon record {{date}}.pdf',
  issuedOn: 'Issued on {{date}}',
  studentNumber: 'Student number {{number}}',
  disclaimer:
    'Not official. Made with Jalon, an independent app, from data entered by the student. It does not replace transcripts. The institution alone decides on funding eligibility.',
  verdict: 'Estimate for enrolment in {{year}}',
  programme: 'Programme',
  enrolmentCount: 'Enrolments counted',
  creditsCounted: 'Credits counted',
  creditsOutOf: '{{credits}} ({{required}} required)',
  basis: 'Legal basis',
  path: 'Academic path',
  columns: {
    year: 'Year',
    programme: 'Programme',
    enrolled: 'Enrolled',
    earned: 'Earned',
    recognised: 'Recognised',
    cumulative: 'Cumulative',
    treatment: 'Treatment',
    milestone: 'Milestone',
    due: 'Due',
    counted: 'Counted',
    missing: 'Missing',
    subject: 'Teaching unit',
    credits: 'Credits',
    result: 'Result',
  },
  inProgress: 'In progress',
  gap: 'No enrolment declared',
  count: 'Count of enrolments',
  milestones: 'Milestones',
  dueAt: 'End of {{year}} (enrolment {{number}})',
  upcoming: 'Not due yet',
  subjects: 'Teaching units {{year}}',
  unknownResult: 'Not entered',
  subjectStatus: { planned: 'To be sat', passed: 'Passed', failed: 'Not passed', validated: 'Validated' },
  notices: 'Points for the institution to confirm',
  notice: {
    ruling_80_2026: 'Constitutional Court ruling 80/2026 and the transitional rules may change this result.',
    promo_sociale: 'The year in adult education is not counted; this is an interpretation of the decree.',
    abroad:
      'The year outside the Fédération counts as an enrolment in another programme; this is an interpretation of the decree.',
    two_cycles: 'The year spent in two cycles counts in each; the less favourable result is kept.',
    short_annual_programme: 'The result relies on the deletion of the minimum size of an annual programme.',
    decisive_extra_enrolment:
      'The result assumes that the extra enrolment also delays the intermediate milestones.',
    combined_late_reorientation:
      'The decree does not say how the late reorientation combines with the rest of this path.',
    final_balance: 'The small balance of credits left in the cycle may preserve eligibility.',
    gap_year: 'Years without a declared enrolment are not counted, subject to proof.',
    nationality_assumed: 'The result assumes EU nationality or assimilated status.',
    nationality_non_eu: 'Assimilated status would change this result.',
    agregation_ending:
      'The agrégation is being replaced by the master en enseignement section 5: a further enrolment may no longer be possible.',
    entrance_exam_other_programme:
      'Failed entrance exams bar funding in one programme; this result is for another programme.',
    veterinary_extension: 'The result assumes the extra enrolment provided for veterinary science.',
  },
  sources: 'Sources',
};
