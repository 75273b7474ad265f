import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { SWIPE_DISTANCE, SWIPE_START, type SwipeProps } from './types';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export function Swipe({ testID, onSwipe, children }: SwipeProps): ReactNode {
  const swipe = usePanGesture({
    testID,
    runOnJS: true,
    activeOffsetX: [-SWIPE_START, SWIPE_START],
    failOffsetY: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      const onward = I18nManager.isRTL ? translationX : -translationX;
      if (!canceled && Math.abs(onward) > SWIPE_DISTANCE) onSwipe(onward > 0 ? 1 : -1);
    },
  });
  return (
    <GestureDetector gesture={swipe}>
      <View>{children}</View>
    </GestureDetector>
  );
}
