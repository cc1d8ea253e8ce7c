import type { Schemas } from '@/domain/records';

export function countStatusChanges({ transitions }: Schemas['ImpactPreview']): number {
  return transitions.reduce((sum, { studentCount }) => sum + studentCount, 0);
}
