import { StackActions } from '@react-navigation/native';
import { LINK_PREFIX } from '@yukgak/domain/deepLinks';
import { useCallback } from 'react';

import { linking } from '../../app/linking';
import { useAppNavigation } from '../../app/routes';

/** Returns a stable function that pushes the screen of a deep link. Any other link is ignored. */
export function useOpenAppLink(): (link: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (link) => {
      if (!link.startsWith(LINK_PREFIX)) return;
      const route = linking
        .getStateFromPath?.(link.slice(LINK_PREFIX.length), linking.config)
        ?.routes.at(-1);
      if (route) navigation.dispatch(StackActions.push(route.name, route.params));
    },
    [navigation],
  );
}
