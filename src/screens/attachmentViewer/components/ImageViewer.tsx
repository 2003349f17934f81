import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { FileErrorState } from '../../../components/files/FileErrorState';
import { createThemedStyles } from '../../../theme';

const MAX_ZOOM_SCALE = 6;
/** Android decodes at this multiple of the view's size, so zooming shows detail without a full-size bitmap. */
const DECODE_SCALE = 2;

export function ImageViewer({
  uri,
  label,
}: {
  uri: string;
  label: string;
}): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <FileErrorState
        icon="image"
        tone="warning"
        title="Can’t show this image"
        message="It may be damaged, or in a format this phone can’t display. You can still save or share the file."
      />
    );
  }
  return (
    <View
      style={styles.container}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
        <Image
          accessible
          accessibilityIgnoresInvertColors
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          resizeMultiplier={DECODE_SCALE}
          onError={() => setHasFailed(true)}
          style={{ width: size.width, height: size.height }}
        />
      </ResumableZoom>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
