import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import WaitingFrame from './WaitingFrame';

const notLoaded = (): Refusal =>
  new Refusal('unavailable', t('This screen couldn’t load. Check your connection.'));

/** A screen whose code stays out of the app's first load. Unlike `lazy`, it can try again. */
export function loadedOnOpening<Props extends object>(
  title: () => string,
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return function LoadedScreen(props: Props): ReactNode {
    const [{ Screen, error }, setState] = useState<{
      Screen?: ComponentType<Props>;
      error: Error | null;
    }>({ error: null });
    useEffect(() => {
      if (error) return;
      load().then(
        (loaded) => setState({ Screen: loaded, error: null }),
        () => setState({ error: notLoaded() }),
      );
    }, [error]);

    if (Screen) return <Screen {...props} />;
    return (
      <WaitingFrame title={title()} source={{ error, refetch: () => setState({ error: null }) }} />
    );
  };
}
