import { useEffect } from 'react';
import { rescueSession } from '@/services/mirror/runningSession';
import { useMirror } from '@/stores/mirror';

/** Uploads a court mirror session that was cut short when the app last ran. */
export function useMirrorUploads(): void {
  useEffect(() => {
    if (!useMirror.persist.hasHydrated()) return useMirror.persist.onFinishHydration(rescueSession);
    rescueSession();
  }, []);
}
