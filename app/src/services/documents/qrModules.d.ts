// The parts of react-native-qrcode-svg that need no mounted view. The package has no types for them.

declare module 'react-native-qrcode-svg/src/genMatrix' {
  export default function genMatrix(
    segments: { data: string; mode: 'byte' }[],
    errorCorrectionLevel: 'L' | 'M' | 'Q' | 'H',
  ): number[][];
}

declare module 'react-native-qrcode-svg/src/transformMatrixIntoPath' {
  export default function transformMatrixIntoPath(matrix: number[][], size: number): { cellSize: number; path: string };
}
