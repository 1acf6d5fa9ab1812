import type {OverlayName} from '../hooks/useEditorOverlay';
import type {ImageImports, PickerSource} from '../hooks/useImageImports';
import {AllImagesDialog} from './AllImagesDialog';
import {CameraFailureSheet} from './CameraFailureSheet';
import {IconSheet} from './IconSheet';
import {ImageOrderDialog} from './ImageOrderDialog';
import {ImageSourceSheet} from './ImageSourceSheet';
import {PositionDialog} from './PositionDialog';

interface EditorOverlayProps {
  name: OverlayName | null;
  imports: ImageImports;
  onClose: () => void;
}

export function EditorOverlay({name, imports, onClose}: EditorOverlayProps) {
  function selectSource(source: PickerSource) {
    onClose();
    imports.addImages(source);
  }

  switch (name) {
    case 'position':
      return <PositionDialog onClose={onClose} />;
    case 'icon':
      return <IconSheet onClose={onClose} />;
    case 'imageSource':
      return <ImageSourceSheet onSelect={selectSource} onClose={onClose} />;
    case 'cameraDenied':
    case 'cameraUnavailable':
      return (
        <CameraFailureSheet
          failure={name}
          onSelectLibrary={() => selectSource('library')}
          onClose={onClose}
        />
      );
    case 'allImages':
      return (
        <AllImagesDialog
          pendingCount={imports.pendingCount}
          onClose={onClose}
        />
      );
    case 'imageOrder':
      return <ImageOrderDialog onClose={onClose} />;
    case null:
      return null;
  }
}
