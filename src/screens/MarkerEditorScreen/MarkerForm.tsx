import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {FormProvider, useForm} from 'react-hook-form';
import {View} from 'react-native';

import {DiscardChangesSheet} from '@/components/DiscardChangesSheet';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import type {MarkerDraftTarget} from '@/models/markerDraft';
import {
  type MarkerFields,
  type MarkerFormValues,
  markerFormSchema,
} from '@/models/markerForm';

import {EditorOverlay} from './components/EditorOverlay';
import {FormLayout} from './components/FormLayout';
import {useDraftPersistence} from './hooks/useDraftPersistence';
import {useEditorExit} from './hooks/useEditorExit';
import {useEditorOverlay} from './hooks/useEditorOverlay';
import {useFieldScroll} from './hooks/useFieldScroll';
import {useImageImports} from './hooks/useImageImports';
import {useMarkerSubmit} from './hooks/useMarkerSubmit';
import {IconSection} from './sections/IconSection';
import {ImagesSection} from './sections/ImagesSection';
import {NoteSection} from './sections/NoteSection';
import {PhoneSection} from './sections/PhoneSection';
import {PositionSection} from './sections/PositionSection';
import {SaveSection} from './sections/SaveSection';
import {TagsSection} from './sections/TagsSection';
import {TitleSection} from './sections/TitleSection';
import {WebsiteSection} from './sections/WebsiteSection';

interface MarkerFormProps {
  heading: string;
  target: MarkerDraftTarget;
  defaultValues: MarkerFormValues;
  /** Shown when `onSave` rejects with `NotFoundError`. */
  notFoundMessage: string;
  onSave: (fields: MarkerFields) => Promise<unknown>;
}

export function MarkerForm({
  heading,
  target,
  defaultValues,
  notFoundMessage,
  onSave,
}: MarkerFormProps) {
  const navigation = useNavigation();
  const form = useForm<MarkerFormValues, unknown, MarkerFields>({
    resolver: zodResolver(markerFormSchema),
    defaultValues,
  });
  const {overlayName, openOverlay, closeOverlay} = useEditorOverlay();
  const {scrollViewRef, trackField, scrollToFirstField} = useFieldScroll();
  const {storeDraft, closeDraft} = useDraftPersistence(form, target);
  const imports = useImageImports({
    form,
    storeDraft,
    onCameraFailure: openOverlay,
  });
  const submission = useMarkerSubmit({
    form,
    waitForImports: imports.waitForImports,
    onSave,
    onInvalid: scrollToFirstField,
  });
  const {discardPrompt} = useEditorExit({
    hasChanges: form.formState.isDirty || imports.isActive,
    isSaved: submission.isSaved,
    onExit: closeDraft,
  });

  return (
    <FormProvider {...form}>
      <Screen
        overlay={
          <>
            <EditorOverlay
              name={overlayName}
              imports={imports}
              onClose={closeOverlay}
            />
            {discardPrompt && <DiscardChangesSheet {...discardPrompt} />}
          </>
        }>
        <TopBar
          dismissKind="close"
          title={heading}
          onDismiss={navigation.goBack}
        />
        <FormLayout
          scrollViewRef={scrollViewRef}
          footer={
            <SaveSection
              submission={submission}
              notFoundMessage={notFoundMessage}
            />
          }>
          <PositionSection onAdjust={() => openOverlay('position')} />
          <View onLayout={trackField('title')}>
            <TitleSection
              hasSuggestion={'mapId' in target && defaultValues.title !== ''}
            />
          </View>
          <IconSection onPress={() => openOverlay('icon')} />
          <View onLayout={trackField('note')}>
            <NoteSection />
          </View>
          <View onLayout={trackField('images')}>
            <ImagesSection imports={imports} onOpenOverlay={openOverlay} />
          </View>
          <View onLayout={trackField('pendingTagText')}>
            <TagsSection />
          </View>
          <View onLayout={trackField('phone')}>
            <PhoneSection />
          </View>
          <View onLayout={trackField('website')}>
            <WebsiteSection />
          </View>
        </FormLayout>
      </Screen>
    </FormProvider>
  );
}
