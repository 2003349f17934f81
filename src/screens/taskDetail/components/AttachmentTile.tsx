import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { PressTarget } from '../../../components/ui/PressTarget';
import type { Attachment } from '../../../domain/records';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import {
  createThemedStyles,
  FADE_IN,
  LAYOUT_TRANSITION,
  RADII,
  SPACING,
} from '../../../theme';

/** Reads the stored thumbnail only, never the original. */
export const AttachmentTile = memo(
  ({ attachment }: { attachment: Attachment }): ReactElement => {
    const styles = useStyles();
    const navigation = useNavigation();
    const thumbnail = useDatabaseQuery(database =>
      database.getRecord('thumbnails', attachment.id),
    );
    const isPdf = attachment.mimeType === 'application/pdf';
    return (
      <Animated.View
        entering={FADE_IN}
        layout={LAYOUT_TRANSITION}
        style={styles.cell}
      >
        <PressTarget
          label={`Open ${attachment.filename}`}
          onPress={() =>
            navigation.navigate('AttachmentViewer', {
              attachmentId: attachment.id,
            })
          }
          style={styles.tile}
        >
          <View style={[styles.picture, isPdf && styles.pdfPicture]}>
            {thumbnail ? (
              <Image
                testID="thumbnail"
                source={{
                  uri: `data:image/jpeg;base64,${thumbnail.jpegBase64}`,
                }}
                resizeMethod="resize"
                accessibilityIgnoresInvertColors
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <Icon
                name={isPdf ? 'document-text' : 'image-outline'}
                color={isPdf ? 'error' : 'textSecondary'}
                size={32}
              />
            )}
          </View>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {attachment.filename}
          </Text>
        </PressTarget>
      </Animated.View>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  cell: { width: '33.33%', padding: SPACING.xs },
  tile: { gap: SPACING.xs },
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  pdfPicture: { backgroundColor: colors.errorTint },
}));
