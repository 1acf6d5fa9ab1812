import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Coordinate} from '@/models/coordinate';

export type RouteParams = {
  MapList: undefined;
  MapView: {mapId: string};
  MarkerDetail: {markerId: string};
  MarkerEditor: {markerId: string} | {mapId: string; coordinate: Coordinate};
  ImageViewer: {markerId: string; imageId: string};
  Route: {markerId: string};
  StreetView: {markerId: string};
  Settings: undefined;
  SignIn: undefined;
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
