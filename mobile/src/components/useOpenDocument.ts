import { useCallback } from 'react';

import { useAppNavigation } from '../app/routes';
import type { StackRoutes } from '../app/routes';

/** Returns a stable function that opens a filing, a report or an article in the in-app browser. */
export function useOpenDocument(): (link: StackRoutes['Document']) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ url, title }) => navigation.navigate('Document', { url, title }),
    [navigation],
  );
}
