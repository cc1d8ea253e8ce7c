import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { CourseList, ParsedCourse, SkippedLine } from '@/domain/planning/courseList/parseCourseList';
import { MAX_SUBJECT_CREDITS, MAX_SUBJECT_NAME_LENGTH, MIN_SUBJECT_CREDITS } from '@/domain/planning/limits';
import { sumCredits } from '@/domain/planning/subjects';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { BlockSelection } from '@/hooks/courses/useCourseImport';

const EXCERPT_LENGTH = 60;
const LIMITS = { min: MIN_SUBJECT_CREDITS, max: MAX_SUBJECT_CREDITS, maxLength: MAX_SUBJECT_NAME_LENGTH };

function SkippedLineRow({ lineNumber, text, reason }: SkippedLine): ReactNode {
  const { t } = useTranslation('courses');
  const excerpt = text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
  return (
    <ListRow
      leading={<Icon name="alert-circle" size={22} color="atRisk" />}
      title={t('import.line', { number: lineNumber, text: excerpt })}
      subtitle={t(`import.reason.${reason}`, LIMITS)}
    />
  );
}

function CourseRow({
  course,
  blockSelection,
}: {
  course: ParsedCourse;
  blockSelection: BlockSelection | null;
}): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const { formatDate } = useFormatters();
  const isInBlock = blockSelection?.isSelected(course) ?? false;
  const subtitle = [
    t('common:credits', { count: course.credits }),
    course.examDate && formatDate(course.examDate),
    isInBlock && blockSelection && t(`block.${blockSelection.block}`),
  ]
    .filter(Boolean)
    .join(' · ');
  if (!blockSelection) {
    return (
      <ListRow
        leading={<Icon name="checkmark-circle" size={22} color="eligible" />}
        title={course.name}
        subtitle={subtitle}
      />
    );
  }
  return (
    <SwitchRow
      title={course.name}
      subtitle={subtitle}
      value={isInBlock}
      onChange={(value) => blockSelection.setSelected(course, value)}
    />
  );
}

interface ImportPreviewProps {
  courseList: CourseList;
  blockSelection: BlockSelection | null;
}

export function ImportPreview({
  courseList: { courses, skippedLines },
  blockSelection,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  return (
    <View className="gap-3">
      {skippedLines.length > 0 && (
        <ListGroup title={t('import.skipped', { count: skippedLines.length })}>
          {skippedLines.map((line) => (
            <SkippedLineRow key={line.lineNumber} {...line} />
          ))}
        </ListGroup>
      )}
      {blockSelection && (
        <Notice
          icon="flag-outline"
          message={t(`import.selectBlock.${blockSelection.block}`, {
            listed: blockSelection.listedCredits,
            available: blockSelection.availableCredits,
          })}
        />
      )}
      {courses.length > 0 && (
        <ListGroup
          title={t('import.read', {
            count: courses.length,
            credits: t('common:credits', { count: sumCredits(courses) }),
          })}
        >
          {courses.map((course) => (
            <CourseRow key={course.name} course={course} blockSelection={blockSelection} />
          ))}
        </ListGroup>
      )}
    </View>
  );
}
