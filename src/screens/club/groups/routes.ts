import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    CityChannel: undefined;
    ClubGroups: undefined;
    NewClubGroup: undefined;
    ClubGroup: { id: string };
    ClubGroupAbout: { id: string };
    EditClubGroup: { id: string };
  }
}

const access = 'member';

export const clubGroupScreens = {
  CityChannel: { path: 'club/channel', title: () => t('City channel'), access },
  ClubGroups: { path: 'club/groups', title: () => t('Groups'), access },
  NewClubGroup: { path: 'club/groups/new', title: () => t('New group'), access },
  ClubGroup: { path: 'club/groups/:id', title: () => t('Group'), access },
  ClubGroupAbout: { path: 'club/groups/:id/about', title: () => t('Group'), access },
  EditClubGroup: { path: 'club/groups/:id/edit', title: () => t('Edit group'), access },
} satisfies ScreenTable;
