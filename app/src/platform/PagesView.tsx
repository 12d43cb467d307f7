import { WebView } from 'react-native-webview';
import type { PagesViewComponent } from './PagesView.types';

export const PagesView: PagesViewComponent = ({ html, width, label }) => (
  <WebView
    aria-label={label}
    source={{ html: html.replace('<head>', `<head><meta name="viewport" content="width=${width}" />`) }}
    javaScriptEnabled={false}
    dataDetectorTypes={['none']}
    textZoom={100}
  />
);
