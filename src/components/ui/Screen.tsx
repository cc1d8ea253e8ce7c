import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/theme/tokens';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** An iOS modal has no top inset, and its header must clear the rounded corners. */
const MIN_TOP_INSET = 8;

interface ScreenProps extends ScreenHeaderProps {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a virtualised list, which scrolls and pads itself. */
  isScrollable?: boolean;
  onScroll?: ScrollViewProps['onScroll'];
}

export function Screen({
  footer,
  isScrollable = true,
  onScroll,
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  // A tab bar already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  // Without a footer, the content scrolls under the home indicator and ends above it.
  const contentInset = isScrollable && !footer ? bottomInset : 0;
  const topInset = Math.max(insets.top, MIN_TOP_INSET);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: topInset, paddingBottom: bottomInset - contentInset }}
    >
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 2 * SCREEN_MARGIN}
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: contentInset }}
        >
          <View className="grow gap-3 px-4 pb-4">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            className="gap-2 bg-background px-4 py-3"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
