import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraPane } from '@/components/scan/CameraPane';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { palette, radii, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import type { Shutter } from '@/platform/CameraFeed.types';
import type { Picture } from '@/platform/pictures.types';

export function CameraSheet({ onTaken, onClose }: { onTaken: (picture: Picture) => void; onClose: () => void }): ReactElement {
  const shutter = useRef<Shutter>(null);
  const { busy, run } = useAction();
  const take = async (): Promise<void> => {
    onTaken(await (shutter.current as Shutter).snap());
    onClose();
  };
  return (
    <Sheet tall title="Take a photo" onClose={onClose}>
      <CameraPane ref={shutter}>
        <Tappable label="Take the photo" disabled={busy} onPress={() => void run(take)} style={styles.ring}>
          <View style={styles.button} />
        </Tappable>
      </CameraPane>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    bottom: space.xl,
    alignSelf: 'center',
    padding: space.xs,
    borderWidth: 4,
    borderColor: palette.onAccent,
    borderRadius: radii.round,
    backgroundColor: palette.scrim,
  },
  button: { width: 56, height: 56, borderRadius: radii.round, backgroundColor: palette.onAccent },
});
