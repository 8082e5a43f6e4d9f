/** The sport, and singles or doubles, that the tab in view is showing. The ball logs a match of that kind. */
import type { ContestKind } from '@core/ranking';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { createStore } from 'zustand';

const shown = createStore<Partial<ContestKind>>(() => ({}));

export const shownContest = shown.getState;

export function useShownContest({ sport, discipline }: Partial<ContestKind>): void {
  useFocusEffect(
    useCallback(() => {
      const own = { sport, discipline };
      shown.setState(own, true);
      // The next tab may come into view before this one has left it.
      return () => void (shown.getState() === own && shown.setState({}, true));
    }, [sport, discipline]),
  );
}
