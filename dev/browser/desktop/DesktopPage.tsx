import {useRef} from 'react';
import {useWindowDimensions} from 'react-native';

import {DevPanel} from './DevPanel';

/** The 844 px screen, its bezel and a margin. */
const FULL_SIZE_WINDOW_HEIGHT = 900;

interface DesktopPageProps {
  appUrl: string;
}

export function DesktopPage({appUrl}: DesktopPageProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const {height} = useWindowDimensions();
  const scale = Math.min(1, height / FULL_SIZE_WINDOW_HEIGHT);

  return (
    <main className="desktop">
      <div className="phone" style={{scale}}>
        <iframe ref={iframeRef} title="Pinfolio" src={appUrl} />
      </div>
      <DevPanel getAppWindow={() => iframeRef.current?.contentWindow} />
    </main>
  );
}
