import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagesViewComponent } from './PagesView.types';

const SCROLLBAR = 16;

export const PagesView: PagesViewComponent = ({ html, width, label }) => {
  const [room, setRoom] = useState(0);
  const scale = room / (width + SCROLLBAR);
  const size = `${100 / scale}%`;
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      {room > 0 && (
        <iframe
          title={label}
          srcDoc={html}
          sandbox="allow-same-origin"
          style={{
            position: 'absolute',
            width: size,
            height: size,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
