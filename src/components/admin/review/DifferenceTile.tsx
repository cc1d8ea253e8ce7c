import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RowText } from '@/components/ui/RowText';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { listChangedFields, type EntryDifference } from '@/domain/rules/differences';
import type { RuleWording } from '@/domain/rules/wording';

import { DIFFERENCE_TONES } from '../sectionStyles';

function ValueLine({ side, text }: { side: 'before' | 'after'; text: string }): ReactNode {
  const { t } = useTranslation('admin');
  const isBefore = side === 'before';
  return (
    <View accessible role="group" aria-label={t(`sides.${side}`, { text })} className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon
          name={isBefore ? 'remove-circle' : 'add-circle'}
          size={16}
          color={isBefore ? 'notEligible' : 'eligible'}
        />
      </View>
      <Text color={isBefore ? 'onSurfaceVariant' : 'onSurface'} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface DifferenceTileProps {
  difference: EntryDifference;
  hasConflict: boolean;
  /** Each side has its own wording, since the draft can rename or delete what a value refers to. */
  baseWording: RuleWording;
  wording: RuleWording;
  onRevert: () => void;
}

export function DifferenceTile({
  difference,
  hasConflict,
  baseWording,
  wording,
  onRevert,
}: DifferenceTileProps): ReactNode {
  const { t } = useTranslation('admin');
  const { section, kind, before, after } = difference;
  const entry = after ?? before ?? {};
  const title = wording.getEntryTitle(section, entry);

  return (
    <Tile className="gap-3">
      <View className="flex-row items-center gap-3">
        <RowText title={title} subtitle={wording.getEntryLocation(section, entry)} />
        <IconButton
          icon="arrow-undo"
          variant="inset"
          color="link"
          label={t('review.revert', { title })}
          onPress={onRevert}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge label={t(`differenceKinds.${kind}`)} tone={DIFFERENCE_TONES[kind]} />
        {hasConflict && <Badge label={t('rebase.conflict')} icon="git-merge-outline" tone="notEligible" />}
      </View>
      {listChangedFields(difference).map((field) => (
        <View key={field.name} className="gap-1">
          <Text variant="caption" weight="medium" color="onSurfaceVariant">
            {wording.getFieldLabel(field.name)}
          </Text>
          {before && <ValueLine side="before" text={baseWording.formatValue(field, before[field.name])} />}
          <ValueLine side="after" text={wording.formatValue(field, after?.[field.name])} />
        </View>
      ))}
    </Tile>
  );
}
