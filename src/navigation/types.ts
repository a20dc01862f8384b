import type { SavedPlaceId, SearchLink } from "@evenway/core";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

type PlaceSearchTarget =
  { kind: "person"; personId: string } | { kind: "savedPlace"; id: SavedPlaceId };

export type TabParamList = {
  Plan: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PersonEdit: { personId: string };
  PlaceSearch: { target: PlaceSearchTarget };
  Searching: undefined;
  Results: { planId: string };
  ResultDetail: { planId: string; stopId: string };
  OpenLink: { link: SearchLink };
  Shortcuts: undefined;
  LinkDevice: undefined;
  ShowCode: undefined;
  EnterCode: undefined;
  Privacy: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
