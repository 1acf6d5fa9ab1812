import {useState} from 'react';

import {
  type MapAppLink,
  type TitledCoordinate,
  createGeoUrl,
  createMapAppLinks,
} from '@/models/mapAppLinks';
import type {ExternalLinkService} from '@/services/ExternalLinkService';
import {useServices} from '@/services/ServicesContext';

import type {MapAppSheetProps} from './MapAppSheet';

interface MapAppChooser {
  openInMapApp: (target: TitledCoordinate) => Promise<void>;
  /** Not null while the screen has to show a `MapAppSheet`. */
  sheetProps: MapAppSheetProps | null;
}

/** Uses the system's chooser where there is one, and otherwise `MapAppSheet`. */
export function useMapAppChooser(): MapAppChooser {
  const {externalLinks} = useServices();
  const [sheetProps, setSheetProps] = useState<MapAppSheetProps | null>(null);

  function showSheet(target: TitledCoordinate, links: MapAppLink[]) {
    setSheetProps({target, links, onClose: () => setSheetProps(null)});
  }

  async function openInMapApp(target: TitledCoordinate) {
    if (externalLinks.hasSystemMapChooser) {
      // openUrl rejects when no map app is installed.
      await externalLinks
        .openUrl(createGeoUrl(target))
        .catch(() => showSheet(target, []));
    } else {
      showSheet(target, await findInstalledAppLinks(externalLinks, target));
    }
  }

  return {openInMapApp, sheetProps};
}

async function findInstalledAppLinks(
  externalLinks: ExternalLinkService,
  target: TitledCoordinate,
): Promise<MapAppLink[]> {
  const links = createMapAppLinks(target);
  const isInstalled = await Promise.all(
    links.map(({url}) => externalLinks.canOpenUrl(url)),
  );
  return links.filter((_, index) => isInstalled[index]);
}
