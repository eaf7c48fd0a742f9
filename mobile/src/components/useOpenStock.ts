import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppNavigation } from '../app/routes';
import type { StackRoutes, StockPreview } from '../app/routes';

/** Returns a stable function that pushes Stock Detail for a code or for a row of any list. */
export function useOpenStock(): (stock: StockPreview | string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (stock) => {
      const params: StackRoutes['StockDetail'] =
        typeof stock === 'string' ? { code: stock } : { code: stock.code, preview: stock };
      navigation.dispatch(StackActions.push('StockDetail', params));
    },
    [navigation],
  );
}
