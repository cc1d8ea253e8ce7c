import { usePreferences } from '@/contexts/PreferencesContext';
import { FORMATTERS, type Formatters } from '@/i18n/formatters';

export function useFormatters(): Formatters {
  return FORMATTERS[usePreferences().language];
}
