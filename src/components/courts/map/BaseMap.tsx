/** On phones: the system's street map, where it works. */
import type { ReactNode } from 'react';
import { useHasStreets } from '@/hooks/courts/useHasStreets';
import type { BaseMapProps } from './baseMapProps';
import PhoneBaseMap from './PhoneBaseMap';
import PlainBaseMap from './PlainBaseMap';

export default function BaseMap(props: BaseMapProps): ReactNode {
  return useHasStreets() ? <PhoneBaseMap {...props} /> : <PlainBaseMap {...props} />;
}
