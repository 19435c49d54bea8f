import {
  Dimensions,
  Platform,
  type GestureResponderEvent,
  type GestureResponderHandlers,
} from 'react-native';
import { createStore } from 'zustand';

import { TouchInterpreter, type PointerTarget } from '@/monitor/touchInterpreter';
import { createViewport, type Size, type Viewport } from '@/monitor/viewport';

/** The most common panel size. It stands in until the first frame arrives. */
export const DEFAULT_FRAME_SIZE: Size = { width: 800, height: 480 };

const BACK_SWIPE_AREA_WIDTH = 32;

export type StageController = ReturnType<typeof createStageController>;

function isInBackSwipeArea(pageX: number): boolean {
  const edgeDistance = Math.min(pageX, Dimensions.get('window').width - pageX);
  return Platform.OS === 'android' && edgeDistance < BACK_SWIPE_AREA_WIDTH;
}

/** Holds the viewport of a stage, and feeds the stage's responder events to a `TouchInterpreter`. */
export function createStageController(pointer: PointerTarget) {
  const viewportStore = createStore(() => createViewport(DEFAULT_FRAME_SIZE, DEFAULT_FRAME_SIZE));
  const interpreter = new TouchInterpreter(pointer, viewportStore);
  let origin = { x: 0, y: 0 };

  function updateFingers({ nativeEvent }: GestureResponderEvent): void {
    interpreter.update(
      nativeEvent.touches.map(({ identifier, pageX, pageY }) => ({
        id: identifier,
        x: pageX - origin.x,
        y: pageY - origin.y,
        isInBackSwipeArea: isInBackSwipeArea(pageX),
      })),
    );
  }

  const responderHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    // On Android, the location of a moving finger is relative to whichever view is under it.
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      origin = { x: pageX - locationX, y: pageY - locationY };
    },
    onResponderStart: updateFingers,
    onResponderMove: updateFingers,
    onResponderEnd: updateFingers,
    onResponderRelease: () => interpreter.finish(),
    onResponderTerminate: () => interpreter.cancel(),
  };

  return {
    viewportStore,
    responderHandlers,
    cancelTouch: () => interpreter.cancel(),
    ignoreDoubleTap: () => interpreter.ignoreDoubleTap(),
    /** Releases any press first, since another pixel is then under the finger. */
    changeViewport(changes: Partial<Viewport>) {
      interpreter.abortPress();
      viewportStore.setState(changes);
    },
  };
}
