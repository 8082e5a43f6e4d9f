import { notFound } from '@core/api/errors';
import type { ReactNode } from 'react';
import ClosedScreen from './ClosedScreen';

export default function NotFoundScreen(): ReactNode {
  return <ClosedScreen reason={notFound('page').reason} />;
}
