import {Image, StyleSheet, Text, View} from 'react-native';

import type {PanoramaProps} from '@/services/Panorama';

import {SAMPLE_IMAGES} from './sampleData/images';

// Metro resolves an asset to a number, and webpack to a URL.
const {cafeFront} = SAMPLE_IMAGES;
const IMAGE_SOURCE =
  typeof cafeFront === 'string' ? {uri: cafeFront} : cafeFront;

/** A sample image under a label that identifies it as a stand-in. */
export function FakePanorama({onLoadError}: PanoramaProps) {
  return (
    <View accessibilityLabel="Panorama" style={styles.panorama}>
      <Image
        source={IMAGE_SOURCE}
        resizeMode="cover"
        style={styles.image}
        onError={onLoadError}
      />
      <View style={styles.label}>
        <Text style={styles.title}>Stand-in panorama</Text>
        <Text style={styles.caption}>
          A phone with Google keys shows Street View here.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panorama: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  image: {position: 'absolute', width: '100%', height: '100%'},
  label: {
    gap: 2,
    marginHorizontal: 20,
    marginBottom: 44,
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: 16,
    backgroundColor: '#000000B8',
  },
  title: {
    color: '#FFFFFF',
    fontFamily: 'PretendardStd-SemiBold',
    fontSize: 15,
    textAlign: 'center',
  },
  caption: {
    color: '#E3E4E8',
    fontFamily: 'PretendardStd-Regular',
    fontSize: 13,
    textAlign: 'center',
  },
});
