import { memo, type ReactNode } from 'react';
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

// The rows are memoised on plain values, so that a keystroke renders only the line that it changes.
const SkippedLineRow = memo(function SkippedLineRow({ lineNumber, text, reason }: SkippedLine): ReactNode {
  const { t } = useTranslation('courses');
  const excerpt = text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
  return (
    <ListRow
      leading={<Icon name="alert-circle" size={22} color="atRisk" />}
      title={t('import.line', { number: lineNumber, text: excerpt })}
      subtitle={t(`import.reason.${reason}`, LIMITS)}
    />
  );
});

interface CourseRowProps extends ParsedCourse {
  /** Both are undefined unless the student has to say which courses belong to `block`. */
  block?: BlockSelection['block'];
  onSelect?: BlockSelection['setSelected'];
  isInBlock: boolean;
}

const CourseRow = memo(function CourseRow({
  name,
  credits,
  examDate,
  block,
  isInBlock,
  onSelect,
}: CourseRowProps): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const { formatDate } = useFormatters();
  const subtitle = [
    t('common:credits', { count: credits }),
    examDate && formatDate(examDate),
    isInBlock && block && t(`block.${block}`),
  ]
    .filter(Boolean)
    .join(' · ');
  if (!onSelect) {
    return (
      <ListRow
        leading={<Icon name="checkmark-circle" size={22} color="eligible" />}
        title={name}
        subtitle={subtitle}
      />
    );
  }
  return (
    <SwitchRow
      title={name}
      subtitle={subtitle}
      value={isInBlock}
      onChange={(value) => onSelect(name, value)}
    />
  );
});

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
            <CourseRow
              key={course.name}
              {...course}
              block={blockSelection?.block}
              isInBlock={blockSelection?.selectedNames.includes(course.name) ?? false}
              onSelect={blockSelection?.setSelected}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}
