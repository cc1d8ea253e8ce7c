import type { ReactNode } from 'react';

import { useCurrentRefusal } from '@/hooks/recovery/useCurrentRefusal';

import { RefusalStepCard } from './RefusalStepCard';

export function CurrentRefusalCard(): ReactNode {
  const refusal = useCurrentRefusal();
  return refusal && <RefusalStepCard {...refusal} />;
}
