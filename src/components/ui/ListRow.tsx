import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import type { Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowText } from './RowText';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const isValueBelow = hasLargeText && subtitle === undefined;
  const content = (
    <>
      {leading ??
        (icon && !hasLargeText && <IconTile name={icon} tone={isDestructive ? 'notEligible' : tone} />)}
      <RowText
        title={title}
        subtitle={isValueBelow ? value : subtitle}
        color={isDestructive ? 'notEligible' : undefined}
      />
      {value !== undefined && !isValueBelow && (
        <Text color="onSurfaceVariant" className="max-w-[40%] text-right">
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASS} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
