import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

const PAGES = ['milestone', 'study', 'decree'] as const;
const DISCLAIMER_PAGE_INDEX = PAGES.length - 1;

export function OnboardingScreen({ onFinish }: { onFinish: () => void }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { width, height } = useWindowDimensions();
  const pager = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isDisclaimerPage = pageIndex === DISCLAIMER_PAGE_INDEX;

  function showPage(index: number): void {
    setPageIndex(index);
    pager.current?.scrollTo({ x: index * width, animated: false });
  }

  return (
    <Screen
      exit="none"
      title="Jalon"
      isScrollable={false}
      actions={
        <View className="min-h-12">
          {!isDisclaimerPage && (
            <Button
              variant="ghost"
              label={t('common:actions.skip')}
              onPress={() => showPage(DISCLAIMER_PAGE_INDEX)}
            />
          )}
        </View>
      }
      footer={
        <>
          <View aria-hidden className="flex-row justify-center gap-2 pb-3">
            {PAGES.map((page, index) => (
              <View
                key={page}
                className={`h-2 rounded-full ${index === pageIndex ? 'w-6 bg-link' : 'w-2 bg-track'}`}
              />
            ))}
          </View>
          {isDisclaimerPage ? (
            <Button label={t('onboarding.accept')} onPress={onFinish} />
          ) : (
            <Button label={t('common:actions.continue')} onPress={() => showPage(pageIndex + 1)} />
          )}
        </>
      }
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {PAGES.map((page, index) => (
          <ScrollView
            key={page}
            aria-hidden={index !== pageIndex}
            style={{ width }}
            contentContainerClassName="grow justify-center px-6"
          >
            <AuthIntro
              illustration={page}
              illustrationSize={Math.min(width - 64, height * 0.36)}
              title={t(`onboarding.${page}.title`)}
              message={t(`onboarding.${page}.message`)}
            />
          </ScrollView>
        ))}
      </ScrollView>
    </Screen>
  );
}
