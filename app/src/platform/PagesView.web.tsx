import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones } from '@/constants/theme';
import type { PagesViewComponent } from './PagesView.types';

const SCROLLBAR = 16;

export const PagesView: PagesViewComponent = ({ html, width, label }) => {
  const [room, setRoom] = useState(0);
  const [tabbedInto, setTabbedInto] = useState(false);
  const scale = room / (width + SCROLLBAR);
  const size = `${100 / scale}%`;

  // A frame keeps its keys to itself, and never matches :focus-visible.
  function followKeyboard(frame: Window | null): void {
    frame?.addEventListener('blur', () => setTabbedInto(false));
    frame?.addEventListener('keyup', ({ key }) => {
      if (key === 'Tab') setTabbedInto(true);
      if (key === 'Escape') document.dispatchEvent(new KeyboardEvent('keyup', { key }));
    });
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      {room > 0 && (
        <iframe
          title={label}
          srcDoc={html}
          sandbox="allow-same-origin"
          onLoad={({ currentTarget }) => followKeyboard(currentTarget.contentWindow)}
          style={{
            position: 'absolute',
            width: size,
            height: size,
            border: 0,
            outline: tabbedInto ? `${2 / scale}px solid ${tones.blue.text}` : 'none',
            outlineOffset: -2 / scale,
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
