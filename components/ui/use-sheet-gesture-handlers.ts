import {
  type GestureEventHandlerCallbackType,
  type GestureEventsHandlersHookType,
  useBottomSheetInternal,
  useGestureEventsHandlersDefault,
} from '@gorhom/bottom-sheet';
import { useCallback } from 'react';

/**
 * The library calls `onClose` only after a closing animation, and starts none when a drag ends at
 * the closed position, so the sheet stays open out of view. This leaves it one point to animate.
 */
export function useSheetGestureHandlers(): ReturnType<GestureEventsHandlersHookType> {
  const { handleOnEnd: handleDefaultEnd, ...handlers } = useGestureEventsHandlersDefault();
  const { animatedPosition, animatedDetentsState } = useBottomSheetInternal();

  const handleOnEnd = useCallback<GestureEventHandlerCallbackType>(
    (source, event) => {
      'worklet';
      const position = animatedPosition.get();
      if (position === animatedDetentsState.get().closedDetentPosition) {
        animatedPosition.set(position - 1);
      }
      handleDefaultEnd(source, event);
    },
    [animatedPosition, animatedDetentsState, handleDefaultEnd],
  );

  return { ...handlers, handleOnEnd };
}
