import {fireEvent, screen} from '@testing-library/react-native';
import {memo, useImperativeHandle, useState} from 'react';
import {Pressable, View} from 'react-native';

import type {Coordinate} from '@/models/coordinate';
import type {
  MapCanvasHandle,
  MapCanvasMarker,
  MapCanvasProps,
} from '@/services/MapCanvas';

/** The props that the app passed to the canvas, and the mock behind its `ref`. */
export interface MapCanvasState extends MapCanvasProps {
  handle: jest.Mocked<MapCanvasHandle>;
}

interface MarkerContentProps extends Pick<MapCanvasProps, 'renderMarker'> {
  marker: MapCanvasMarker;
  isSelected: boolean;
}

const MarkerContent = memo(
  ({marker, isSelected, renderMarker}: MarkerContentProps) =>
    renderMarker(marker, isSelected),
);

export function FakeMapCanvas({ref, ...props}: MapCanvasProps) {
  const [handle] = useState(createHandle);
  useImperativeHandle(ref, () => handle, [handle]);
  const state: Omit<MapCanvasState, 'ref'> = {...props, handle};

  return (
    <View accessibilityLabel="Map canvas" {...state}>
      {props.markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          accessibilityLabel={`${marker.title} marker`}
          aria-selected={marker.id === props.selectedMarkerId}
          onPress={() => props.onMarkerPress?.(marker.id)}>
          <MarkerContent
            marker={marker}
            isSelected={marker.id === props.selectedMarkerId}
            renderMarker={props.renderMarker}
          />
        </Pressable>
      ))}
    </View>
  );
}

export async function longPressMap(coordinate: Coordinate): Promise<void> {
  await fireEvent(await findTopCanvas(), 'longPress', coordinate);
}

export async function pressMap(coordinate: Coordinate): Promise<void> {
  await fireEvent(await findTopCanvas(), 'press', coordinate);
}

export async function dragMarker(coordinate: Coordinate): Promise<void> {
  await fireEvent(await findTopCanvas(), 'markerDragEnd', coordinate);
}

export async function getMapCanvasState(): Promise<MapCanvasState> {
  return (await findTopCanvas()).props as MapCanvasState;
}

/** The last canvas in the tree is drawn above the others. */
async function findTopCanvas() {
  const canvases = await screen.findAllByLabelText('Map canvas');
  return canvases.at(-1)!;
}

function createHandle(): jest.Mocked<MapCanvasHandle> {
  return {
    showRegion: jest.fn(),
    panToCoordinate: jest.fn(),
    isCoordinateVisible: jest.fn().mockResolvedValue(true),
  };
}
