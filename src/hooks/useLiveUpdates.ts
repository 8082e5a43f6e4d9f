import { useEffect } from 'react';
import { sendOutbox } from '@/services/outbox/courier';
import { useOutbox } from '@/stores/outbox';

export function useLiveUpdates(): void {
  useEffect(() => {
    void sendOutbox();
    return useOutbox.subscribe(sendOutbox);
  }, []);
}
