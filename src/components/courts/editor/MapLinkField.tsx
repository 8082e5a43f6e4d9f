/** Takes a position from a pasted map link or coordinates. The link is never opened. */
import { readMapLink, type Place } from '@core/courts';
import { t } from '@core/language';
import { useState, type ReactNode } from 'react';
import { useDebounced } from '@/hooks';
import { TextField } from '../../common';

const TYPING_PAUSE_MS = 800;

export default function MapLinkField({ onPlace }: { onPlace: (pin: Place) => void }): ReactNode {
  const [typed, setTyped] = useState('');
  const hasPaused = useDebounced(typed, TYPING_PAUSE_MS) === typed;
  return (
    <TextField
      label={t('Map link or coordinates')}
      hint={t('Copy it from any map.')}
      error={
        hasPaused && typed.trim() && !readMapLink(typed)
          ? t(
              'This holds no position; short links never do. In your map, press and hold the court, then copy its coordinates.',
            )
          : undefined
      }
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={2000}
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        const pin = readMapLink(text);
        if (pin) onPlace(pin);
      }}
    />
  );
}
