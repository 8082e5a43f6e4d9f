/** Mounts with the first screen: takes away the page's shell, and loads the rest of the app. */
import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { gestures } from '@/components/common/gestures';
import { loadCrashReports } from '@/services/crashes/crashReports';
import { loadTheRest } from '@/services/loading/loadTheRest';
import { takeOverFromShell } from '@/services/loading/page';
import { onBackOnline } from '@/stores/connection';
import { laterScreens } from './laterScreen';

export default function FinishOpening(): null {
  useLayoutEffect(() => takeOverFromShell(), []);
  // The first screen asks for nothing until the saved answers have been read.
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (isRestoring) return;
    const load = (): void => void loadTheRest([laterScreens.load, gestures.load, loadCrashReports]);
    load();
    // The signal may have dropped halfway. What has come isn't fetched again.
    return onBackOnline(load);
  }, [isRestoring]);
  return null;
}
