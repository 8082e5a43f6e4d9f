import type { Picture } from '@core/mirror/picture';
import type { ReactNode } from 'react';

export interface LiveCameraProps {
  /** Frames that come before its promise settles are skipped. */
  onPicture: (picture: Picture) => Promise<unknown>;
  onFailed: (error: unknown) => void;
  maxHeight: number;
  /** Laid exactly over the picture. */
  children?: ReactNode;
}
