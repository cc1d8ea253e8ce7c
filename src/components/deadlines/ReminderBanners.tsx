import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RowText } from '@/components/ui/RowText';
import { useReportFailure } from '@/hooks/app/useAction';
import type { useReminderBanners } from '@/hooks/deadlines/useReminderBanners';

export function ReminderBanners({
  banners,
  dismissBanner,
}: ReturnType<typeof useReminderBanners>): ReactNode {
  const { t } = useTranslation('deadlines');
  const linkTo = useLinkTo();
  const reportFailure = useReportFailure();
  return banners.map(({ id, title, body, path }) => (
    <View key={id} className="flex-row items-center rounded-tile border border-atRisk/40 bg-surface pr-1">
      <Pressable
        role="button"
        onPress={() => linkTo(path)}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4 active:opacity-60"
      >
        <Icon name="notifications" color="atRisk" />
        <RowText title={title} subtitle={body} />
      </Pressable>
      <IconButton
        icon="close"
        variant="plain"
        label={t('dismiss', { title })}
        onPress={() => void dismissBanner(id).catch(reportFailure)}
      />
    </View>
  ));
}
