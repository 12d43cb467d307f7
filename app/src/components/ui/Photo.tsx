import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radii } from '@/constants/theme';
import { usePhoto } from '@/hooks/usePhoto';
import { Icon, type IconName } from './Icon';
import { sharedStyle } from './sharedStyle';

interface PhotoProps {
  path: string | null | undefined;
  /** The side of a square thumbnail. */
  size?: number;
  /** The whole photo, uncropped, in a frame that `style` sizes. */
  full?: boolean;
  /** Leave it out where the name stands beside the photo. */
  label?: string;
  placeholder?: IconName;
  style?: StyleProp<ViewStyle>;
}

export const Photo = memo(function Photo({
  path,
  size = 44,
  full,
  label = '',
  placeholder = 'image-outline',
  style,
}: PhotoProps): ReactElement {
  const thumb = usePhoto(path, 'thumb');
  const uri = usePhoto(full ? path : null, 'full') ?? thumb;
  return (
    <View style={[styles.frame, !full && sharedStyle(`square ${size}`, { width: size, height: size }), style]}>
      {uri ? (
        // The device's own store is the cache, and is emptied on signing out.
        <Image
          source={{ uri }}
          recyclingKey={path}
          cachePolicy="memory"
          accessibilityLabel={label}
          contentFit={full ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={placeholder} size={full ? 48 : size * 0.45} color={palette.accentPale} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.track,
  },
});
