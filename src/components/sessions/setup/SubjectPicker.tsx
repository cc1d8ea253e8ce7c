import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ColorDot } from '@/components/ui/ColorDot';
import { Field } from '@/components/ui/Field';
import type { SubjectOptions } from '@/hooks/sessions/useSubjectOptions';
import { getSubjectColor } from '@/theme/color';

const COLLAPSED_SUBJECT_COUNT = 3;

interface SubjectPickerProps extends SubjectOptions {
  value: string | null;
  onChange: (subjectId: string | null) => void;
}

export const SubjectPicker = memo(function SubjectPicker({
  subjects,
  topPriorityId,
  value,
  onChange,
}: SubjectPickerProps): ReactNode {
  const { t } = useTranslation('sessions');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSubjects = subjects.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_SUBJECT_COUNT || id === value,
  );
  const hiddenCount = subjects.length - visibleSubjects.length;

  if (subjects.length === 0) return null;
  return (
    <Field label={t('setup.subject')}>
      <View role="radiogroup" aria-label={t('setup.subject')} className="flex-row flex-wrap gap-2">
        {visibleSubjects.map(({ id, name, colorIndex }) => (
          <Chip
            key={id}
            role="radio"
            label={id === topPriorityId ? t('setup.topPriority', { name }) : name}
            leading={<ColorDot color={getSubjectColor(colorIndex)} />}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        <Chip
          role="radio"
          label={t('setup.noSubject')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {hiddenCount > 0 && (
          <Chip
            icon="chevron-down"
            label={t('setup.moreSubjects', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Field>
  );
});
