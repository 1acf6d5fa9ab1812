import {useMutation} from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';

import {IconButton} from '@/components/IconButton';
import {exportImage} from '@/features/export/exportImage';
import {useShowToast} from '@/hooks/useShowToast';
import type {StoredImage} from '@/models/markerImage';
import {useServices} from '@/services/ServicesContext';

interface ShareImageButtonProps {
  image: StoredImage;
  markerTitle: string;
}

export function ShareImageButton({image, markerTitle}: ShareImageButtonProps) {
  const {files, share} = useServices();
  const showToast = useShowToast();
  const {mutate: shareImage, isPending} = useMutation({
    mutationFn: async () =>
      share.shareFile(await exportImage(files, image, markerTitle)),
    onError: () => showToast('Couldn’t share this photo'),
  });

  return (
    <IconButton
      glyph={Share}
      color="white"
      label="Share photo"
      isBusy={isPending}
      onPress={shareImage}
    />
  );
}
