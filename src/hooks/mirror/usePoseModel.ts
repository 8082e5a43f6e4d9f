import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import type { PoseModel } from '@core/mirror/pose/readPose';
import { useEffect } from 'react';
import { create } from 'zustand';
import { reportCrash } from '@/services/crashes/crashReports';
import { loadPoseModel } from '@/services/mirror/poseModel';

interface Loading {
  model: PoseModel | null;
  error: Error | null;
  hasBegun: boolean;
  refetch: () => Promise<void>;
}

const useLoading = create<Loading>((set, get) => ({
  model: null,
  error: null,
  hasBegun: false,
  async refetch() {
    if (get().hasBegun) return;
    set({ hasBegun: true, error: null });
    try {
      set({ model: await loadPoseModel() });
    } catch (cause) {
      reportCrash(cause);
      const error = new Refusal(
        'unavailable',
        t('The mirror couldn’t load. Check your connection.'),
      );
      set({ hasBegun: false, error });
    }
  },
}));

/** Loads the pose model when a screen first asks for it, and keeps it. */
export function usePoseModel(): Loading {
  useEffect(() => void useLoading.getState().refetch(), []);
  return useLoading();
}
