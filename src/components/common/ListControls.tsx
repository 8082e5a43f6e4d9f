/** The controls over a tab's list: its views beside its filters, then at most one more row. */
import type { ReactNode } from 'react';
import Column from './Column';
import Row from './Row';

interface Props {
  /** Segments. */
  views: ReactNode;
  /** A filter sheet, which holds every other choice. */
  filters: ReactNode;
  /** The second row: a search, or buttons. */
  children?: ReactNode;
}

export default function ListControls({ views, filters, children }: Props): ReactNode {
  return (
    <Column gap="sm">
      <Row>
        <Column grow>{views}</Column>
        {filters}
      </Row>
      {children ? <Row>{children}</Row> : null}
    </Column>
  );
}
