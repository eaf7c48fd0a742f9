import { createContext } from 'react';
import type { ReactNode } from 'react';

export interface SheetContent {
  title: string;
  description?: string;
  children?: ReactNode;
  /** Stays below the content while the content scrolls. */
  footer?: ReactNode;
  /** Called when the user dismisses the sheet. The owner must then set `isOpen` to false. */
  onClose: () => void;
}

export interface SheetRegistry {
  showSheet: (id: string, content: SheetContent) => void;
  hideSheet: (id: string) => void;
}

export const SheetRegistryContext = createContext<SheetRegistry | null>(null);

export const IsInsideSheetContext = createContext(false);
