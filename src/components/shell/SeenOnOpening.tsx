/** Opening a thing's screen, by any way, counts as seeing it. */
import { ID_IN_LINK } from '@core/notices';
import { getPathFromState, LinkingContext, useRoute } from '@react-navigation/native';
import { use } from 'react';
import { useLinkSeen } from '@/hooks/useNoticesSeen';

export default function SeenOnOpening(): null {
  const { name, params } = useRoute();
  // `useRoutePath` works only inside a screen, and this stands around one.
  const [path] = getPathFromState(
    { routes: [{ name, params }] },
    use(LinkingContext).options?.config,
  ).split('?');
  // A view other than the usual one may not show what the notices are about.
  const { view } = (params ?? {}) as { view?: string };
  useLinkSeen(ID_IN_LINK.test(path) && !view ? path : null);
  return null;
}
