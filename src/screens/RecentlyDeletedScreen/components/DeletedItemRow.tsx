import Trash from 'lucide-react-native/icons/trash-2';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {MapIcon} from '@/components/MapIcon';
import {MarkerDisc} from '@/components/MarkerDisc';
import {useHasLargeText} from '@/components/useHasLargeText';
import {type DeletedItem, getRemainingDayCount} from '@/models/deletedItem';
import {formatCount} from '@/models/formatting';

import {getItemName, getOriginText} from '../messages';

const EXPIRY_WARNING_DAYS = 3;

interface DeletedItemRowProps {
  item: DeletedItem;
  currentDate: Date;
  isRestoring: boolean;
  onRestore: () => void;
  onPurge: () => void;
}

export function DeletedItemRow({
  item,
  currentDate,
  isRestoring,
  onRestore,
  onPurge,
}: DeletedItemRowProps) {
  const hasLargeText = useHasLargeText();
  const name = getItemName(item);
  const remainingDayCount = getRemainingDayCount(item.deletedAt, currentDate);
  const buttons = (
    <View className="-ml-2 -mr-3 flex-row items-center">
      <Button
        variant="text"
        size="compact"
        label="Restore"
        accessibilityLabel={`Restore ${name}`}
        isBusy={isRestoring}
        onPress={onRestore}
      />
      <IconButton
        glyph={Trash}
        glyphSize={20}
        color="textTertiary"
        label={`Delete ${name} now`}
        onPress={onPurge}
      />
    </View>
  );

  return (
    <View className="mx-5 flex-row items-center gap-3 border-b border-divider py-3">
      {item.kind === 'mapBook' ? (
        <MapIcon color={item.colour} size={40} />
      ) : (
        <MarkerDisc iconId={item.iconId} color={item.iconColour} size={40} />
      )}
      <View className="flex-1">
        <View accessible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {getOriginText(item)}
          </AppText>
          <AppText
            variant="caption"
            color={
              remainingDayCount <= EXPIRY_WARNING_DAYS
                ? 'warning'
                : 'textTertiary'
            }>
            {formatCount(remainingDayCount, 'day')} left
          </AppText>
        </View>
        {hasLargeText && buttons}
      </View>
      {!hasLargeText && buttons}
    </View>
  );
}
