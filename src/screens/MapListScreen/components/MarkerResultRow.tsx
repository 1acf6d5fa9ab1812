import Tag from 'lucide-react-native/icons/tag';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {MarkerDisc} from '@/components/MarkerDisc';
import {useOpenMarker} from '@/hooks/useOpenMarker';
import type {MarkerSearchResult} from '@/models/search';
import {findMarkerMatch} from '@/models/searchMatch';

import {MatchText} from './MatchText';
import {ResultRow} from './ResultRow';

interface MarkerResultRowProps {
  marker: MarkerSearchResult;
  searchText: string;
}

export function MarkerResultRow({marker, searchText}: MarkerResultRowProps) {
  const openMarker = useOpenMarker();
  const match = findMarkerMatch(marker, searchText);
  const titleMatch = match?.field === 'title' ? match : null;
  const detailMatch = titleMatch === null ? match : null;

  return (
    <ResultRow
      illustration={
        <MarkerDisc
          iconId={marker.iconId}
          color={marker.iconColour}
          size={40}
        />
      }
      accessibilityLabel={`${marker.title}, in ${marker.mapName}`}
      accessibilityHint={detailMatch?.text}
      onPress={() => openMarker(marker.id)}>
      <MatchText text={titleMatch?.text ?? marker.title} range={titleMatch} />
      {detailMatch && (
        <View className="flex-row items-center gap-1">
          {detailMatch.field === 'tag' && (
            <Icon glyph={Tag} size={13} color="textSecondary" />
          )}
          <MatchText
            text={detailMatch.text}
            range={detailMatch}
            variant="footnote"
            color="textSecondary"
          />
        </View>
      )}
      <AppText variant="caption" color="textTertiary" numberOfLines={1}>
        {marker.mapName}
      </AppText>
    </ResultRow>
  );
}
