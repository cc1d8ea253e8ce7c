import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSessionValue } from '@/hooks/sessions/useSessionValue';

import { COMMITMENT_ICONS } from '../commitmentIcons';
import { GlassPanel } from './glass';

export function SessionBadge(): ReactNode {
  const { t } = useTranslation('sessions');
  const commitment = useSessionValue((session) => session.commitment);
  const subjectName = useSessionValue((session) => session.subjectName);
  return (
    <GlassPanel className="max-w-full flex-row items-center gap-2 self-center rounded-full px-4 py-1.5">
      <Icon name={COMMITMENT_ICONS[commitment]} size={14} />
      <Text variant="caption" weight="semibold" role="heading" numberOfLines={1} className="shrink">
        {[t(`commitments.${commitment}.name`), subjectName].filter(Boolean).join(' · ')}
      </Text>
    </GlassPanel>
  );
}
