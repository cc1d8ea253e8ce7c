import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import type { Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Tile } from './Tile';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
}

/** A remark or a warning. Its children are links or buttons below the message. */
export function Notice({
  message,
  title,
  icon = 'information-circle-outline',
  tone = 'link',
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Tile className={hasLargeText ? 'gap-1' : 'flex-row gap-3'}>
      <Icon name={icon} size={22} color={tone} />
      <View className="shrink grow gap-1">
        {title !== undefined && <Text weight="semibold">{title}</Text>}
        <Text color={title === undefined ? 'onSurface' : 'onSurfaceVariant'}>{message}</Text>
        {children}
      </View>
    </Tile>
  );
}
