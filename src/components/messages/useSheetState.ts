import { useState } from 'react';

/** The state of a sheet about one item. The item remains set while the sheet slides out. */
export function useSheetState<Item>() {
  const [state, setState] = useState<{ item: Item | null; isOpen: boolean }>({
    item: null,
    isOpen: false,
  });
  const open = (item: Item) => setState({ item, isOpen: true });
  const close = () => setState((current) => ({ ...current, isOpen: false }));
  return { ...state, open, close };
}
