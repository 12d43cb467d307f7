import { toMinorUnits } from './decimal';

type Scale = readonly (readonly [size: number, name: string])[];
type Noun = readonly [one: string, many: string];

const SMALL =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const INDIAN: Scale = [
  [1e7, 'crore'],
  [1e5, 'lakh'],
  [1e3, 'thousand'],
  [100, 'hundred'],
];
const WESTERN: Scale = [
  [1e9, 'billion'],
  [1e6, 'million'],
  [1e3, 'thousand'],
  [100, 'hundred'],
];
const NOUNS: Record<string, readonly [major: Noun, minor: Noun]> = {
  INR: [
    ['rupee', 'rupees'],
    ['paisa', 'paise'],
  ],
  USD: [
    ['dollar', 'dollars'],
    ['cent', 'cents'],
  ],
  EUR: [
    ['euro', 'euros'],
    ['cent', 'cents'],
  ],
  GBP: [
    ['pound', 'pounds'],
    ['penny', 'pence'],
  ],
};

function spell(count: number, scale: Scale): string {
  if (count < 20) return SMALL[count] ?? '';
  const step = scale.find(([size]) => count >= size);
  const rest = count % (step?.[0] ?? 10);
  const head = step ? `${spell(Math.floor(count / step[0]), scale)} ${step[1]}` : (TENS[Math.floor(count / 10) - 2] ?? '');
  return rest === 0 ? head : `${head}${step ? ' ' : '-'}${spell(rest, scale)}`;
}

/** `One lakh twenty-five thousand rupees and five paise only` */
export function amountInWords(amount: number, currency: string): string {
  const minorUnits = toMinorUnits(amount);
  const major = Math.floor(minorUnits / 100);
  const minor = minorUnits % 100;
  const [majorNoun, minorNoun] = NOUNS[currency] ?? [
    [currency, currency],
    ['hundredth', 'hundredths'],
  ];
  const counted = (count: number, [one, many]: Noun): string =>
    `${spell(count, currency === 'INR' ? INDIAN : WESTERN)} ${count === 1 ? one : many}`;
  const parts = [
    ...(major > 0 || minor === 0 ? [counted(major, majorNoun)] : []),
    ...(minor > 0 ? [counted(minor, minorNoun)] : []),
  ];
  const words = `${parts.join(' and ')} only`;
  return words.charAt(0).toUpperCase() + words.slice(1);
}
