import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ImageViewProps} from '../../../services/native-views';
import type {FakeFileStorage} from '../../fakes/file-storage';
import {createBlob} from '../services/browser-files';

export function BrowserImageView({
  uri,
  contentFit,
  accessibilityLabel = '',
  onError,
  style,
  fileStorage,
}: ImageViewProps & {fileStorage: FakeFileStorage}): ReactNode {
  const [objectUrl, setObjectUrl] = useState<string | null>(null);
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    try {
      const url = URL.createObjectURL(createBlob(fileStorage.readBytes(uri)));
      setObjectUrl(url);
      return () => URL.revokeObjectURL(url);
    } catch {
      reportError();
    }
  }, [fileStorage, uri]);

  return (
    <View style={[styles.frame, style]}>
      {objectUrl !== null && (
        <img
          className={`image-view ${contentFit}`}
          src={objectUrl}
          alt={accessibilityLabel}
          draggable={false}
          onError={() => onError?.()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
