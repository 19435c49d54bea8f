import { useIsFocused, useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { create } from 'zustand';

/** The title of the screen that was last focused at each index of the stack. */
const useTitlesByIndex = create<Record<number, string>>(() => ({}));

/** Records this screen's `title`, and returns the title of the screen below it in the stack. */
export function usePreviousTitle(title: string): string | undefined {
  const { key } = useRoute();
  const isFocused = useIsFocused();
  const stackIndex = useNavigationState((state) =>
    state.type === 'stack' ? state.routes.findIndex((route) => route.key === key) : 0,
  );

  useEffect(() => {
    if (isFocused) useTitlesByIndex.setState({ [stackIndex]: title });
  }, [isFocused, stackIndex, title]);

  return useTitlesByIndex((titles) => titles[stackIndex - 1]);
}
