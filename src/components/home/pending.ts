import type { ReactNode } from 'react';
import type { Icon } from '../common';

/** Something that waits for the user. It shows in the header, so that it takes no room from a list. */
export interface Pending {
  id: string;
  icon: Icon;
  title: string;
  detail: string;
  /** Stands for the detail beside the title, where a score would be cut short. */
  shortDetail?: string;
  onPress: () => void;
  /** Its other buttons, which the sheet of everything pending shows. */
  answers?: ReactNode;
}
