import type { Access } from '@core/api/access';
import type { ContestKind } from '@core/ranking';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParams = {
  Players: { view?: 'search' | 'radar' | 'open' } | undefined;
  Courts: { view?: 'list' | 'map' } | undefined;
  Tournaments: undefined;
  Ranking: Partial<ContestKind> | undefined;
  Profile: undefined;
};

/** Every screen's parameters, which are strings since they live in its address. Each area adds its own. */
export interface ScreenParams {
  Home: NavigatorScreenParams<TabParams> | undefined;
}

export type ScreenName = keyof ScreenParams;
export type StackParams = { [Name in ScreenName]: ScreenParams[Name] };
export type ScreenProps<Name extends ScreenName> = StackScreenProps<StackParams, Name>;

export interface ScreenEntry {
  path: string;
  /** Shown in the browser's tab. */
  title: () => string;
  access: Access;
  /** It turns with the phone, and lays itself out by `useIsSideways`. Other screens stay upright. */
  canTurn?: boolean;
}

export type ScreenTable = Partial<Record<ScreenName, ScreenEntry>>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation takes its types
    interface RootParamList extends ScreenParams {}
  }
}
