import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

/**
 * Call the returned function before an `await`. Its result tells whether the same route still has
 * the focus, and so whether the action may navigate or select.
 */
export function useRouteGuard(): () => () => boolean {
  const container = useContext(NavigationContainerRefContext);
  return () => {
    const initialKey = container?.getCurrentRoute()?.key;
    return () => container?.getCurrentRoute()?.key === initialKey;
  };
}
