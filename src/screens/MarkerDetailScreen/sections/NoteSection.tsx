import Plus from 'lucide-react-native/icons/plus';

import {Button} from '@/components/Button';
import type {Marker} from '@/models/marker';

import {ExpandableText} from '../components/ExpandableText';

interface NoteSectionProps {
  marker: Marker;
  onEdit: () => void;
}

export function NoteSection({marker, onEdit}: NoteSectionProps) {
  if (marker.note !== '') {
    return <ExpandableText text={marker.note} />;
  }
  if (
    marker.imageCount > 0 ||
    marker.phone !== null ||
    marker.website !== null
  ) {
    return null;
  }
  return (
    <Button
      variant="text"
      size="compact"
      glyph={Plus}
      label="Add a note, photos or contact details"
      onPress={onEdit}
      className="mx-3"
    />
  );
}
