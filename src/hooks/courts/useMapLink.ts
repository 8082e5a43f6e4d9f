import { readMapLink, type Place } from '@core/courts';
import { t } from '@core/language';
import { useState } from 'react';
import { useDebounced } from '../useDebounced';

const TYPING_PAUSE_MS = 800;

export interface MapLink {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** Takes a position from a pasted map link or coordinates. The link is never opened. */
export function useMapLink(onPlace: (pin: Place) => void): MapLink {
  const [value, setValue] = useState('');
  const hasPaused = useDebounced(value, TYPING_PAUSE_MS) === value;
  return {
    value,
    error:
      hasPaused && value.trim() && !readMapLink(value)
        ? t(
            'This holds no position; short links never do. In your map, press and hold the court, then copy its coordinates.',
          )
        : undefined,
    onChangeText(text) {
      setValue(text);
      const pin = readMapLink(text);
      if (pin) onPlace(pin);
    },
  };
}
