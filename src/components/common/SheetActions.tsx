/** Buttons that stay in view at the foot of the sheet around them. On a page they stand where they are. */
import { createContext, use, useLayoutEffect, type ReactNode } from 'react';

export const SheetFooterContext = createContext<((actions: ReactNode) => void) | null>(null);

export default function SheetActions({ children }: { children: ReactNode }): ReactNode {
  const showInFooter = use(SheetFooterContext);
  useLayoutEffect(() => {
    showInFooter?.(children);
    return () => showInFooter?.(null);
  }, [showInFooter, children]);
  return showInFooter ? null : children;
}
