import { randomUUID } from 'node:crypto';

import type { AcademicYear, Subject } from '@/domain/records';

export function createAcademicYear(fields: Partial<AcademicYear> = {}): AcademicYear {
  return {
    id: randomUUID(),
    label: '2026-2027',
    institutionType: 'university',
    programme: 'Droit',
    cycle: 'bachelor',
    programmeCredits: 180,
    creditsEnrolled: 60,
    creditsEarned: 0,
    creditsRecognised: 0,
    recognitionSourceProgramme: null,
    blockOneCreditsEarned: null,
    bridgingCreditsRequired: 0,
    bridgingCreditsEarned: null,
    reducedLoadBasis: null,
    hasExamsRemaining: true,
    situations: [],
    figuresId: null,
    excludedSubjectIds: [],
    ...fields,
  };
}

export function createSubject(fields: Partial<Subject> = {}): Subject {
  return {
    id: randomUUID(),
    yearId: randomUUID(),
    name: 'Droit romain',
    credits: 5,
    examDate: null,
    status: 'planned',
    curriculumBlock: 'block_1',
    hasResit: true,
    colorIndex: 0,
    priorStudyHours: 0,
    figuresId: null,
    deduction: null,
    ...fields,
  };
}
