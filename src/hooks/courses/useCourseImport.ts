import { useCallback, useMemo, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { YearSummary } from '@/domain/eligibility';
import {
  parseCourseList,
  type CourseList,
  type ParsedCourse,
} from '@/domain/planning/courseList/parseCourseList';
import { findUnfinishedBlock, getListingCapacity, selectDefaultBlock } from '@/domain/planning/listing';
import { createPlannedSubject, sumCredits } from '@/domain/planning/subjects';
import type { Subject } from '@/domain/records';
import { useToday } from '@/hooks/calendar/useToday';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { useCurrentSubjects } from './useCurrentSubjects';

/** Asked when the pasted courses cannot all belong to the year's unfinished block. */
export interface BlockSelection {
  block: 'block_1' | 'bridging';
  listedCredits: number;
  availableCredits: number;
  selectedNames: string[];
  setSelected: (name: string, isSelected: boolean) => void;
}

interface CourseImport {
  courseList: CourseList;
  blockSelection: BlockSelection | null;
  saveCourses: () => Promise<void>;
}

export function useCourseImport(text: string, summary: YearSummary): CourseImport {
  const { createId } = useServices();
  const { saveRecords } = useRecordActions();
  const today = useToday();
  const ruleSet = useRuleSet();
  const subjects = useCurrentSubjects();
  const [selectedNames, setSelectedNames] = useState<string[]>([]);
  const courseList = useMemo(
    () =>
      parseCourseList(
        text,
        today,
        subjects.map(({ name }) => name),
      ),
    [text, today, subjects],
  );

  const setSelected = useCallback<BlockSelection['setSelected']>(
    (name, isSelected) =>
      setSelectedNames((names) => (isSelected ? [...names, name] : names.filter((entry) => entry !== name))),
    [],
  );

  const { courses } = courseList;
  const block = findUnfinishedBlock(summary);
  const defaultBlock = selectDefaultBlock(summary, subjects, sumCredits(courses), ruleSet);
  const isSelected = ({ name }: ParsedCourse): boolean => selectedNames.includes(name);

  function createBlockSelection(): BlockSelection | null {
    if (!block || block === defaultBlock) return null;
    const { listedCredits, availableCredits } = getListingCapacity(summary, block, subjects, ruleSet);
    if (listedCredits >= availableCredits) return null;
    return {
      block,
      listedCredits: listedCredits + sumCredits(courses.filter(isSelected)),
      availableCredits,
      selectedNames,
      setSelected,
    };
  }
  const blockSelection = createBlockSelection();

  function saveCourses(): Promise<void> {
    const newSubjects: Subject[] = [];
    for (const course of courses) {
      const curriculumBlock = blockSelection && isSelected(course) ? blockSelection.block : defaultBlock;
      const fields = { ...course, id: createId(), yearId: summary.year.id, curriculumBlock };
      newSubjects.push(createPlannedSubject(fields, [...subjects, ...newSubjects]));
    }
    return saveRecords(newSubjects.map((entity) => ({ type: 'subject', entity })));
  }

  return { courseList, blockSelection, saveCourses };
}
