import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Coordinate} from '@/models/coordinate';

export interface NewMarkerParams {
  mapId: string;
  coordinate: Coordinate;
  suggestedTitle?: string;
  /** Set when `coordinate` is a location fix. */
  accuracyMeters?: number;
}

export type RouteParams = {
  MapList: undefined;
  MapView: {mapId: string};
  MarkerDetail: {markerId: string};
  MarkerEditor: {markerId: string} | NewMarkerParams;
  ImageViewer: {markerId: string; imageId: string};
  Route: {markerId: string};
  StreetView: {markerId: string};
  ImportPreview: {documentPath: string};
  Settings: undefined;
  SignIn: undefined;
  PasscodeSetup: {action: 'enable' | 'change' | 'disable'};
  Paywall: undefined;
  RecentlyDeleted: undefined;
  Tags: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
