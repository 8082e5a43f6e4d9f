/** Sections of rows in a `PageFrame`. It starts with a few rows, and draws more as the page is scrolled. */
import { sumBy } from 'es-toolkit/math';
import { startTransition, use, useEffect, useState, type ReactNode } from 'react';
import { PageEndContext } from './frames/pageEnd';

interface Props<Section> {
  sections: Section[];
  /** About as many as fit on a screen. */
  rowsAtOnce: number;
  /** Gets each section with as many of its rows as are due. */
  children: (section: Section, index: number) => ReactNode;
}

export default function GrowingList<Section extends { rows: unknown[] }>({
  sections,
  rowsAtOnce,
  children,
}: Props<Section>): ReactNode {
  const pageEnd = use(PageEndContext);
  const [count, setCount] = useState(rowsAtOnce);
  const hasMore = count < sumBy(sections, ({ rows }) => rows.length);
  useEffect(() => {
    if (hasMore)
      return pageEnd?.whenNear(() => startTransition(() => setCount(count + rowsAtOnce)));
  }, [pageEnd, hasMore, count, rowsAtOnce]);

  const drawn: ReactNode[] = [];
  let left = count;
  for (const [index, section] of sections.entries()) {
    const rows = section.rows.slice(0, left);
    if (rows.length > 0) drawn.push(children({ ...section, rows }, index));
    left -= rows.length;
  }
  return drawn;
}
