/** Mounts with the first screen: takes away the page's shell, and loads the rest of the app. */
import { useEffect, useLayoutEffect } from 'react';
import { gestures } from '@/components/common/gestures';
import { loadCrashReports } from '@/services/crashes/crashReports';
import { loadTheRest } from '@/services/loading/loadTheRest';
import { takeOverFromShell } from '@/services/loading/page';
import { onBackOnline } from '@/stores/connection';
import { laterScreens } from './laterScreen';

export default function FinishOpening(): null {
  useLayoutEffect(() => takeOverFromShell(), []);
  useEffect(() => {
    const load = (): void => void loadTheRest([laterScreens.load, gestures.load, loadCrashReports]);
    load();
    // The signal may have dropped halfway. What has come isn't fetched again.
    return onBackOnline(load);
  }, []);
  return null;
}
