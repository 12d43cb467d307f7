import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { palette, radii, sizes } from '@/constants/theme';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import { useShopStore } from '@/hooks/useShopStore';

const SIDE = 86;

/** Covers its parent, a thumbnail, while the photo's upload has failed. */
export function UploadRetry({ path, name }: { path: string; name: string }): ReactElement | null {
  const { photos } = useShopStore();
  if (usePhotoUpload(path).state !== 'failed') return null;
  return (
    <Tappable label={`Retry the upload of ${name}`} onPress={() => photos.retry(path)} style={styles.retry}>
      <Icon name="refresh" size={18} color={palette.onAccent} />
      <Txt variant="meta" color={palette.onAccent}>
        Retry
      </Txt>
    </Tappable>
  );
}

interface PhotoTileProps {
  path: string;
  /** Such as "photo 2". */
  name: string;
  onRemove: () => void;
  /** The first of several photos is marked, and the others offer to become it. */
  place?: 'first' | { onMakeFirst: () => void };
}

export function PhotoTile({ path, name, onRemove, place }: PhotoTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <View>
        <Photo path={path} size={SIDE} label={name} />
        <UploadRetry path={path} name={name} />
      </View>
      <Tappable label={`Remove ${name}`} onPress={onRemove} style={styles.remove}>
        <View style={styles.cross}>
          <Icon name="close" size={16} color={palette.onAccent} />
        </View>
      </Tappable>
      {place === 'first' && (
        <View style={styles.caption}>
          <Txt variant="meta" maxFontSizeMultiplier={1}>
            On quotations
          </Txt>
        </View>
      )}
      {typeof place === 'object' && (
        <Tappable label={`Make first: ${name}`} onPress={place.onMakeFirst} style={styles.caption}>
          <Txt variant="meta" color={palette.accent} maxFontSizeMultiplier={1.3}>
            Make first
          </Txt>
        </Tappable>
      )}
    </View>
  );
}

export function PreparingTile(): ReactElement {
  return (
    <View style={styles.preparing}>
      <ActivityIndicator aria-label="Preparing a photo" color={palette.accent} />
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  tile: { width: SIDE },
  retry: { ...centred, position: 'absolute', inset: 0, borderRadius: radii.field, backgroundColor: palette.danger, opacity: 0.9 },
  remove: { position: 'absolute', top: 0, right: 0, width: sizes.target, height: sizes.target, alignItems: 'flex-end' },
  cross: { margin: 4, padding: 4, borderRadius: radii.round, backgroundColor: palette.bar },
  caption: { ...centred, minHeight: sizes.target },
  preparing: { ...centred, width: SIDE, height: SIDE, borderRadius: radii.field, backgroundColor: palette.track },
});
