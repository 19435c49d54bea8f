import { useNavigation } from 'expo-router';

import { goBack } from './goBack';

/** Returns a `goBack` for the end of a request. It does nothing if the user has already left. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
