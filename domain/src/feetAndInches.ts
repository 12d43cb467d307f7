// A phone's number pad has no ' or ", so feet and inches get a box each. Together they make one length for `readLength`.

const JOINED = /^(.*)' (.*)"$/s;

export function joinFeetAndInches(feet: string, inches: string): string {
  return inches === '' ? feet : `${feet || '0'}' ${inches}"`;
}

export function splitFeetAndInches(length: string): [feet: string, inches: string] {
  const [, feet = length, inches = ''] = JOINED.exec(length) ?? [];
  return [inches !== '' && feet === '0' ? '' : feet, inches];
}
