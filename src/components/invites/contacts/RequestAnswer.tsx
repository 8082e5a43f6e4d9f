import { connectionsApi } from '@core/api/contacts';
import type { ReactNode } from 'react';
import { call } from '@/services/api/client';
import AnswerActions from '../AnswerActions';

interface Props {
  askerId: string;
}

export default function RequestAnswer({ askerId }: Props): ReactNode {
  return (
    <AnswerActions
      send={(answer) => call(connectionsApi.answer, { params: { id: askerId }, body: { answer } })}
    />
  );
}
