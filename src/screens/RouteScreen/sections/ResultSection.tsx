import LocateOff from 'lucide-react-native/icons/locate-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import {Button} from '@/components/Button';
import {ButtonPair} from '@/components/ButtonPair';
import {useServices} from '@/services/ServicesContext';

import {RouteNotice} from '../components/RouteNotice';
import {RouteProgress} from '../components/RouteProgress';
import {RouteSummary} from '../components/RouteSummary';
import type {RouteState} from '../hooks/useDrivingRoute';
import {LOCATION_FAILURE_MESSAGES} from '../messages';

interface ResultSectionProps {
  state: RouteState;
  onRetry: () => void;
  onChooseOrigin: () => void;
  onOpenInMapApp: () => void;
}

export function ResultSection({
  state,
  onRetry,
  onChooseOrigin,
  onOpenInMapApp,
}: ResultSectionProps) {
  const {externalLinks} = useServices();
  const retryButton = <Button size="bar" label="Try again" onPress={onRetry} />;

  switch (state.status) {
    case 'ready':
      return (
        <RouteSummary route={state.route} onOpenInMapApp={onOpenInMapApp} />
      );
    case 'locating':
      return <RouteProgress message="Finding your location…" />;
    case 'loading':
      return <RouteProgress message="Finding a route…" />;
    case 'offline':
      return (
        <RouteNotice
          glyph={WifiOff}
          title="Route needs connection"
          message="It will appear when you’re back online.">
          {retryButton}
        </RouteNotice>
      );
    case 'unavailable':
      return (
        <RouteNotice
          glyph={RouteOff}
          isError
          title="Route not available"
          message="Try again, or use another map app.">
          <ButtonPair
            secondary={
              <Button
                variant="secondary"
                size="bar"
                label="Open in map app"
                onPress={onOpenInMapApp}
              />
            }
            primary={retryButton}
          />
        </RouteNotice>
      );
    case 'noOrigin':
      return (
        <RouteNotice
          glyph={LocateOff}
          title="Choose a starting point"
          message={LOCATION_FAILURE_MESSAGES[state.failure]}>
          <ButtonPair
            secondary={
              <Button
                variant="secondary"
                size="bar"
                label="Settings"
                onPress={() => externalLinks.openAppSettings()}
              />
            }
            primary={
              <Button
                size="bar"
                label="Choose a marker"
                onPress={onChooseOrigin}
              />
            }
          />
          {state.failure === 'timeout' && (
            <Button
              variant="text"
              size="compact"
              label="Try again"
              onPress={onRetry}
            />
          )}
        </RouteNotice>
      );
  }
}
