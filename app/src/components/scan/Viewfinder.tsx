import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import { palette, radii, space } from '@/constants/theme';
import { freshScans } from '@/services/freshScans';
import { CameraPane } from './CameraPane';

interface ViewfinderProps {
  /** Called once each time that a code comes into view. */
  onScan: (payload: string) => void;
  style?: StyleProp<ViewStyle>;
}

const CORNER_TURNS = ['0deg', '90deg', '180deg', '270deg'];

function Scanner({ onScan }: Pick<ViewfinderProps, 'onScan'>): ReactElement {
  const [isFresh] = useState(freshScans);
  return (
    <CameraPane onCode={(payload) => isFresh(payload, Date.now()) && onScan(payload)}>
      <View style={styles.overlay}>
        <View style={styles.target}>
          {CORNER_TURNS.map((rotate) => (
            <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
              <View style={styles.corner} />
            </View>
          ))}
        </View>
        <View style={styles.hint}>
          <Txt color={palette.onAccent} align="center">
            Point the camera at a QR code
          </Txt>
        </View>
      </View>
    </CameraPane>
  );
}

/** The camera is on only while its screen is showing. */
export function Viewfinder({ onScan, style }: ViewfinderProps): ReactElement {
  return <View style={[styles.frame, style]}>{useIsFocused() && <Scanner onScan={onScan} />}</View>;
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.md },
  target: { height: '55%', maxHeight: 230, aspectRatio: 1 },
  corner: {
    width: '20%',
    height: '20%',
    borderColor: palette.onAccent,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.card,
  },
  hint: { paddingHorizontal: space.lg, paddingVertical: 6, borderRadius: radii.sheet, backgroundColor: palette.bar },
});
