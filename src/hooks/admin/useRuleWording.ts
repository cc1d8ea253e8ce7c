import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RuleSetContent } from '@/domain/rules/sections';
import { RuleWording } from '@/domain/rules/wording';
import { useFormatters } from '@/hooks/app/useFormatters';

/** `content` supplies the titles of the sources, deadlines and answers that entries refer to. */
export function useRuleWording(content: RuleSetContent): RuleWording {
  const { t } = useTranslation('admin');
  const formatters = useFormatters();
  return useMemo(() => new RuleWording(content, t, formatters), [content, t, formatters]);
}
