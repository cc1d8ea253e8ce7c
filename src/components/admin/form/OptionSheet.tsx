import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceList } from '@/components/ui/ChoiceList';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { foldText } from '@/domain/input/text';
import type { Option } from '@/domain/rules/wording';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

interface OptionSheetProps {
  title: string;
  options: Option[];
  value: string | null;
  onSelect: (value: string) => void;
  onClose: () => void;
}

export function OptionSheet({ title, options, value, onSelect, onClose }: OptionSheetProps): ReactNode {
  const { t } = useTranslation('admin');
  const [query, setQuery] = useState('');
  const matches = options.filter(({ label }) => foldText(label).includes(foldText(query)));

  function selectOption(selectedValue: string): void {
    onSelect(selectedValue);
    onClose();
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <TextField
          label={t('form.search')}
          placeholder={t('form.search')}
          isLabelHidden
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      )}
      {matches.length > 0 ? (
        <ChoiceList label={title} isLabelHidden options={matches} value={value} onChange={selectOption} />
      ) : (
        <Text color="onSurfaceVariant" className="py-4 text-center">
          {t('form.noMatch')}
        </Text>
      )}
    </Sheet>
  );
}
