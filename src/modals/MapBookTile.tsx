import {MapTile} from '@/components/MapTile';
import {useMarkerCoordinates} from '@/hooks/mapBooks';
import type {MapBook} from '@/models/mapBook';

interface MapBookTileProps {
  mapBook: MapBook;
  size: number;
}

/** A `MapTile` that loads the markers of a stored map. */
export function MapBookTile({mapBook, size}: MapBookTileProps) {
  const {data: coordinates} = useMarkerCoordinates(mapBook.id);
  return (
    <MapTile color={mapBook.colour} coordinates={coordinates} size={size} />
  );
}
