import { use, useImperativeHandle, useState } from 'react';
import { Image, Pressable, ScrollView, StyleSheet } from 'react-native';

/** A press draws the sample signature. */
export function createFakeSignaturePad(readSampleImage) {
  return function FakeSignaturePad({ ref, onChange }) {
    const [uri, setUri] = useState();

    function setSignature(dataUri) {
      setUri(dataUri);
      onChange(dataUri?.split(',')[1]);
    }

    useImperativeHandle(ref, () => ({ clear: () => setSignature(undefined) }));
    // react-native-web has no ScrollView.Context.
    if (ScrollView.Context && use(ScrollView.Context)) {
      throw new Error('The signature canvas draws only dots inside a ScrollView.');
    }
    return (
      <Pressable
        role="button"
        aria-label="Draw signature"
        onPress={async () => setSignature(await readSampleImage('signature.png'))}
        style={styles.fill}
      >
        {uri && <Image source={{ uri }} resizeMode="contain" style={styles.fill} />}
      </Pressable>
    );
  };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
