import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useAction } from '@/hooks/app/useAction';

import { PreferenceRow } from './PreferenceRow';

const LANGUAGES = ['fr', 'en', 'system'] as const;
const THEMES = ['dark', 'light', 'system'] as const;

export function DisplayGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const { preferences, updatePreferences } = usePreferences();
  const update = useAction(updatePreferences);
  return (
    <ListGroup title={t('groups.display')}>
      <PreferenceRow
        icon="language"
        title={t('language.title')}
        label={t('language.label')}
        options={LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }))}
        value={preferences.language}
        onChange={(language) => update.run({ language })}
      />
      <PreferenceRow
        icon="contrast"
        title={t('theme.title')}
        label={t('theme.label')}
        options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => update.run({ theme })}
      />
    </ListGroup>
  );
}
