import { useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetRegistryContext } from './sheetContext';
import type { SheetContent, SheetRegistry } from './sheetContext';
import { SheetModal } from './SheetModal';

interface SheetEntry {
  id: string;
  content: SheetContent;
  /** False while the sheet animates out with its last content. */
  isOpen: boolean;
}

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const registry = useMemo<SheetRegistry>(
    () => ({
      showSheet: (id, content) =>
        setSheets((entries) =>
          entries.some((entry) => entry.id === id)
            ? entries.map((entry) => (entry.id === id ? { id, content, isOpen: true } : entry))
            : [...entries, { id, content, isOpen: true }],
        ),
      hideSheet: (id) =>
        setSheets((entries) =>
          entries.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)),
        ),
    }),
    [],
  );

  // Screen readers get only the top layer. No layer is collapsable, because toggling aria-hidden
  // would then re-parent its native views.
  const topSheet = sheets.filter(({ isOpen }) => isOpen).at(-1);
  return (
    <SheetRegistryContext value={registry}>
      <View collapsable={false} aria-hidden={topSheet !== undefined} style={styles.app}>
        {children}
      </View>
      {sheets.map(({ id, content, isOpen }) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={isOpen && id !== topSheet?.id}
          onAccessibilityEscape={content.onClose}
          style={StyleSheet.absoluteFill}
        >
          <SheetModal
            {...content}
            isOpen={isOpen}
            onClosed={() => setSheets((entries) => entries.filter((entry) => entry.id !== id))}
          />
        </View>
      ))}
    </SheetRegistryContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
