/** The photo and name at the top of a profile. */
import type { Person } from '@core/api/fields';
import type { ReactNode } from 'react';
import { Column, Portrait, Row, AppText } from '../common';
import MemberTag from './MemberTag';

interface Props {
  person: Person & { isMember: boolean };
  detail: string;
}

export default function ProfileHero({ person, detail }: Props): ReactNode {
  return (
    <Row gap="lg">
      <Portrait person={person} size={80} />
      <Column gap="xs" grow>
        <AppText variant="titleLarge">{person.name}</AppText>
        <AppText tone="muted">{detail}</AppText>
        {person.isMember && (
          <Row>
            <MemberTag />
          </Row>
        )}
      </Column>
    </Row>
  );
}
