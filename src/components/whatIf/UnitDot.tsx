import type { ReactNode } from 'react';

import { ColorDot } from '@/components/ui/ColorDot';
import { useTheme } from '@/contexts/ThemeContext';
import type { OpenUnit } from '@/domain/planning/projection';
import { getSubjectColor } from '@/theme/color';

export function UnitDot({ unit: { subject } }: { unit: Pick<OpenUnit, 'subject'> }): ReactNode {
  const { colors } = useTheme();
  return <ColorDot color={subject ? getSubjectColor(subject.colorIndex) : colors.onSurfaceVariant} />;
}
