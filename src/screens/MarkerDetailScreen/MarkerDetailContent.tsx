import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {ScrollView} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useShareMarker} from '@/hooks/useShareMarker';
import {DeleteMarkersSheet} from '@/modals/DeleteMarkersSheet';
import {MapAppSheet, useMapAppChooser} from '@/modals/MapAppSheet';
import type {MarkerWithImages} from '@/models/marker';

import {ActionsSection} from './sections/ActionsSection';
import {ContactSection} from './sections/ContactSection';
import {HeaderSection} from './sections/HeaderSection';
import {ImagesSection} from './sections/ImagesSection';
import {NoteSection} from './sections/NoteSection';

/** The scroll offset at which the header's title has left the screen. */
const TITLE_SCROLL_OFFSET = 44;

interface MarkerDetailContentProps {
  marker: MarkerWithImages;
}

export function MarkerDetailContent({marker}: MarkerDetailContentProps) {
  const navigation = useNavigation();
  const shareMarker = useShareMarker();
  const {openInMapApp, sheetProps} = useMapAppChooser();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isTitleInBar, setIsTitleInBar] = useState(false);
  const openEditor = () =>
    navigation.navigate('MarkerEditor', {markerId: marker.id});

  return (
    <Screen
      overlay={
        <>
          {sheetProps && <MapAppSheet {...sheetProps} />}
          {isConfirmingDelete && (
            <DeleteMarkersSheet
              markers={[marker]}
              onDeleted={navigation.goBack}
              onCancel={() => setIsConfirmingDelete(false)}
            />
          )}
        </>
      }>
      <TopBar
        dismissKind="back"
        onDismiss={navigation.goBack}
        title={isTitleInBar ? marker.title : undefined}>
        <IconButton
          glyph={Share}
          label="Share marker"
          onPress={() => shareMarker(marker)}
        />
        <IconButton glyph={Pencil} label="Edit marker" onPress={openEditor} />
        <IconButton
          glyph={Trash}
          label="Delete marker"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </TopBar>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={event =>
          setIsTitleInBar(
            event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET,
          )
        }
        contentContainerClassName="gap-4 pb-4 pt-2">
        <HeaderSection marker={marker} />
        <ImagesSection marker={marker} />
        <NoteSection marker={marker} onEdit={openEditor} />
        <ContactSection marker={marker} />
      </ScrollView>
      <ActionsSection
        markerId={marker.id}
        onOpenInMapApp={() => openInMapApp(marker)}
      />
    </Screen>
  );
}
