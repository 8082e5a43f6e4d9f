/** The way to a thing's link and QR code. Youth have none. */
import type { LinkKind } from '@core/links';
import qrcode from '@iconify-icons/mdi/qrcode';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { ItemRow, Panel } from '../common';

interface Props {
  title: string;
  detail: string;
  kind: LinkKind;
  id: string;
  position?: number;
}

export default function ShareRow({ title, detail, kind, id, position }: Props): ReactNode {
  const navigation = useNavigation();
  if (useAccount().pool === 'youth') return null;
  const params = { kind, id, ...(position ? { position: String(position) } : {}) };
  return (
    <Panel tight>
      <ItemRow
        icon={qrcode}
        title={title}
        detail={detail}
        onPress={() => navigation.navigate('ShareLink', params)}
      />
    </Panel>
  );
}
