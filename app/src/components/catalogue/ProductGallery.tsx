import type { Product } from '@quotation/domain/records/product';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UploadRetry } from '@/components/photos/PhotoTile';
import { Photo } from '@/components/ui/Photo';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Tappable } from '@/components/ui/Tappable';
import { palette, radii, space } from '@/constants/theme';

export function ProductGallery({ product: { name, photoPaths } }: { product: Product }): ReactElement | null {
  const [chosen, setChosen] = useState<string>();
  const shown = photoPaths.find((path) => path === chosen) ?? photoPaths[0];
  if (!shown) return null;
  return (
    <VStack gap={space.sm}>
      <View>
        <Photo full path={shown} label={name} style={styles.large} />
        <View style={styles.corner}>
          <UploadRetry path={shown} name="this photo" />
        </View>
      </View>
      {photoPaths.length > 1 && (
        <HStack role="radiogroup" aria-label="Photos" gap={space.xs} wrap>
          {photoPaths.map((path, index) => (
            <Tappable
              key={path}
              role="radio"
              label={`Photo ${index + 1}`}
              aria-checked={path === shown}
              onPress={() => setChosen(path)}
              style={[styles.thumb, path === shown && styles.shownThumb]}
            >
              <Photo path={path} size={48} />
            </Tappable>
          ))}
        </HStack>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  large: { width: '100%', aspectRatio: 4 / 3, maxHeight: 380, borderRadius: radii.card },
  corner: { position: 'absolute', left: space.sm, bottom: space.sm, width: 56, height: 56, pointerEvents: 'box-none' },
  thumb: { borderWidth: 2, borderColor: 'transparent', borderRadius: radii.field + 2 },
  shownThumb: { borderColor: palette.accent },
});
