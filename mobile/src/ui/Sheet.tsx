import { useContext, useId, useLayoutEffect } from 'react';
import type { ReactElement } from 'react';

import { SheetRegistryContext } from './sheetContext';
import type { SheetContent } from './sheetContext';

/**
 * A bottom sheet that can be declared anywhere and is drawn by `SheetHost`, above the navigator.
 * Its children therefore see the app's providers, but none that the declaring screen adds.
 */
export function Sheet({
  isOpen,
  ...content
}: SheetContent & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <OpenSheet content={content} /> : null;
}

function OpenSheet({ content }: { content: SheetContent }): null {
  const id = useId();
  const registry = useContext(SheetRegistryContext);
  if (!registry) throw new Error('Sheet must be rendered inside SheetHost');

  useLayoutEffect(() => registry.showSheet(id, content), [registry, id, content]);
  useLayoutEffect(() => () => registry.hideSheet(id), [registry, id]);
  return null;
}
