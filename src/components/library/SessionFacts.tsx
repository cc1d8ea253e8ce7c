import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { StudySession } from '@/domain/records';
import { UNLOCK_KIND_BY_THEME } from '@/domain/sessions/catalogue';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useStyleName } from '@/hooks/library/useStyleName';

export function SessionFacts({ session }: { session: StudySession }): ReactNode {
  const { t } = useTranslation(['library', 'sessions']);
  const { formatDuration } = useFormatters();
  const getStyleName = useStyleName();
  const { mode, workMin, breakMin, cycles, theme, styleCode, tasks } = session;
  const kind = UNLOCK_KIND_BY_THEME[theme];
  const themeName = t(`sessions:themes.${theme}`);
  const rhythm =
    mode === 'single'
      ? t('detail.single', { duration: formatDuration(workMin) })
      : t('detail.pomodoro', { workMin, breakMin, cycles });

  return (
    <>
      <ListGroup>
        <ListRow icon="timer" title={rhythm} subtitle={t('sessions:setup.rhythm')} />
        <ListRow
          icon="lock-closed"
          tone="atRisk"
          title={t(`sessions:commitments.${session.commitment}.name`)}
          subtitle={t('sessions:setup.commitment')}
        />
        <ListRow
          icon="color-palette"
          tone="eligible"
          title={
            kind && styleCode ? `${themeName} · ${getStyleName({ kind, itemCode: styleCode })}` : themeName
          }
          subtitle={t('sessions:setup.theme')}
        />
      </ListGroup>
      {tasks.length > 0 && (
        <ListGroup
          title={t('detail.tasks', { done: tasks.filter(({ done }) => done).length, total: tasks.length })}
        >
          {tasks.map(({ id, text, done }) => (
            <View key={id} className="flex-row items-center gap-3 px-4 py-2.5">
              <View accessible role="img" aria-label={t(done ? 'detail.taskDone' : 'detail.taskOpen')}>
                <Icon
                  name={done ? 'checkmark-circle' : 'ellipse-outline'}
                  size={22}
                  color={done ? 'eligible' : 'onSurfaceVariant'}
                />
              </View>
              <Text className="flex-1">{text}</Text>
            </View>
          ))}
        </ListGroup>
      )}
    </>
  );
}
