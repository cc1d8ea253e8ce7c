import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useReportFailure } from '@/hooks/app/useAction';

import { Icon } from './Icon';
import { Text } from './Text';

interface ExternalLinkProps {
  label: string;
  url: string;
  className?: string;
}

export function ExternalLink({ label, url, className = '' }: ExternalLinkProps): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  const reportFailure = useReportFailure(t('errors.link'));
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={() => void openUrl(url).catch(reportFailure)}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 active:opacity-60 ${className}`}
    >
      <Text variant="caption" weight="medium" color="link" className="shrink">
        {label}
      </Text>
      <Icon name="open-outline" size={14} color="link" />
    </Pressable>
  );
}
