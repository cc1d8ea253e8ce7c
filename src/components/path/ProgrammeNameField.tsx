import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { FieldProps } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { toProgrammeKey } from '@/domain/eligibility';
import { listProgrammeNames } from '@/domain/path/programmeNames';
import { MAX_PROGRAMME_LENGTH } from '@/domain/path/yearForm';
import { useRecords } from '@/hooks/records/useRecords';

interface ProgrammeNameFieldProps extends FieldProps {
  ref: Ref<TextInput>;
  value: string;
  onChange: (name: string) => void;
}

/** Offers the names already in the path, since the engine matches programmes by name. */
export function ProgrammeNameField({ value, onChange, ...fieldProps }: ProgrammeNameFieldProps): ReactNode {
  const { t } = useTranslation('path');
  const suggestions = listProgrammeNames(useRecords('year')).filter(
    (name) => toProgrammeKey(name) !== toProgrammeKey(value),
  );
  return (
    <View className="gap-2">
      <TextField
        {...fieldProps}
        placeholder={t('editor.programmePlaceholder')}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_PROGRAMME_LENGTH}
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map((name) => (
            <Chip key={name} icon="school-outline" label={name} onPress={() => onChange(name)} />
          ))}
        </View>
      )}
    </View>
  );
}
