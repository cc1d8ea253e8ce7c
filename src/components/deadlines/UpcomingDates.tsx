import type { ReactNode } from 'react';

import { useReminderBanners } from '@/hooks/deadlines/useReminderBanners';

import { NextDeadlineRow } from './NextDeadlineRow';
import { ReminderBanners } from './ReminderBanners';

export function UpcomingDates(): ReactNode {
  const { banners, dismissBanner } = useReminderBanners();
  return (
    <>
      <ReminderBanners banners={banners} dismissBanner={dismissBanner} />
      <NextDeadlineRow banners={banners} />
    </>
  );
}
