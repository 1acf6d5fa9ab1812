import clsx from 'clsx';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@/components/Button';
import {useHasLargeText} from '@/components/useHasLargeText';

interface ActionsSectionProps {
  isListMode: boolean;
  isAddDisabled: boolean;
  isLocating: boolean;
  /** Undefined where only the list is available. */
  onToggleMode: (() => void) | undefined;
  onAddAtLocation: () => void;
}

export function ActionsSection({
  isListMode,
  isAddDisabled,
  isLocating,
  onToggleMode,
  onAddAtLocation,
}: ActionsSectionProps) {
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();

  return (
    <View
      pointerEvents="box-none"
      style={{bottom: insets.bottom}}
      className={clsx(
        'absolute inset-x-3 mb-3 gap-2',
        hasLargeText ? 'items-end' : 'flex-row',
      )}>
      {onToggleMode && (
        <Button
          variant="surface"
          size="floating"
          glyph={isListMode ? MapIcon : List}
          label={isListMode ? 'Map' : 'List'}
          onPress={onToggleMode}
        />
      )}
      <Button
        size="floating"
        glyph={Plus}
        label="Add at my location"
        isBusy={isLocating}
        isDisabled={isAddDisabled}
        onPress={onAddAtLocation}
        className="ml-auto shrink"
      />
    </View>
  );
}
