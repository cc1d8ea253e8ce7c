import { useTranslation } from 'react-i18next';

import type { CatalogueItem } from '@/domain/sessions/unlocks';

/** Returns a function that names a style. An unknown code is drawn as the default style, and named like it. */
export function useStyleName(): (item: CatalogueItem) => string {
  const { t } = useTranslation('library');
  return ({ kind, itemCode }) => {
    const names: Record<string, string> & { classic: string } = t(`styles.${kind}`, { returnObjects: true });
    return names[itemCode] ?? names.classic;
  };
}
