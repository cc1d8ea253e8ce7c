import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { SetupTasks } from '@/hooks/sessions/useSetupTasks';

import { TaskField } from '../TaskField';

export function TaskPlanner({ tasks, draft, addTask, removeTask, addSuggestions }: SetupTasks): ReactNode {
  const { t } = useTranslation('sessions');
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text weight="medium" role="heading" className="px-1">
          {t('tasks.title')}
        </Text>
        <Chip icon="sparkles" label={t('tasks.suggest')} onPress={addSuggestions} />
      </View>
      {tasks.length > 0 && (
        <View className="rounded-tile bg-surface py-1 pl-4 pr-1">
          {tasks.map(({ id, text, todoId }) => (
            <View key={id} className="flex-row items-center gap-3">
              <Icon name={todoId === null ? 'bulb-outline' : 'book-outline'} size={18} color="link" />
              <Text className="flex-1 py-2">{text}</Text>
              <IconButton
                icon="close"
                variant="plain"
                label={t('tasks.remove', { text })}
                onPress={() => removeTask(id)}
              />
            </View>
          ))}
        </View>
      )}
      <TaskField draft={draft} onAdd={addTask} />
    </View>
  );
}
