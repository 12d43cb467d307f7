import genMatrix from 'react-native-qrcode-svg/src/genMatrix';
import transformMatrixIntoPath from 'react-native-qrcode-svg/src/transformMatrixIntoPath';
import { palette } from '@/constants/theme';
import { html, type Markup } from './html';

/** A QR code as one SVG path, as wide as its parent. The caller leaves white space around it. */
export function qrSvg(payload: string): Markup {
  // Left to choose, the encoder searches long for a mix of modes that makes our codes no smaller.
  const matrix = genMatrix([{ data: payload, mode: 'byte' }], 'M');
  const { path } = transformMatrixIntoPath(matrix, matrix.length);
  return html`<svg viewBox="0 0 ${matrix.length} ${matrix.length}" style="display:block" role="img" aria-label="QR code">
    <path d="${path}" fill="none" stroke="${palette.black}" />
  </svg>`;
}
