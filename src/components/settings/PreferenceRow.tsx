import { useState, type ReactNode } from 'react';

import type { ChoiceProps } from '@/components/ui/choice';
import { ChoiceList } from '@/components/ui/ChoiceList';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

interface PreferenceRowProps<Value> extends ChoiceProps<Value> {
  title: string;
  icon: IconName;
}

/** A row that shows the current choice and opens a sheet to change it. */
export function PreferenceRow<Value extends string>({
  title,
  icon,
  onChange,
  ...choiceProps
}: PreferenceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choiceProps.options.find((option) => option.value === choiceProps.value);
  return (
    <>
      <ListRow icon={icon} title={title} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ChoiceList
          {...choiceProps}
          onChange={(value) => {
            setIsOpen(false);
            onChange(value);
          }}
        />
      </Sheet>
    </>
  );
}
