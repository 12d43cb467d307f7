export interface Paint {
  rgb: [red: number, green: number, blue: number];
  alpha: number;
}

/** Reads a computed colour. Null for `none` and for one that is wholly transparent. */
export function paintOf(color: string): Paint | null {
  const [red, green = 0, blue = 0, alpha = 1] = color.match(/[\d.]+/g)?.map(Number) ?? [];
  return red === undefined || alpha === 0 ? null : { rgb: [red, green, blue], alpha };
}

const SIDES = ['Top', 'Right', 'Bottom', 'Left'] as const;

/** What is copied of an element's style. */
export interface Look {
  background: Paint | null;
  radius: number;
  borders: { side: (typeof SIDES)[number]; thickness: number; paint: Paint }[];
  clips: boolean;
  ink: Paint | null;
  font: { size: number; weight: number; spacing: number; tabular: boolean };
  children: Map<string, Look>;
}

export function readLook(element: Element): Look {
  const style = getComputedStyle(element);
  return {
    background: paintOf(style.backgroundColor),
    radius: parseFloat(style.borderTopLeftRadius),
    borders: SIDES.flatMap((side) => {
      const thickness = parseFloat(style[`border${side}Width`]);
      const paint = thickness > 0 && paintOf(style[`border${side}Color`]);
      return paint ? { side, thickness, paint } : [];
    }),
    clips: style.overflowX === 'hidden',
    ink: paintOf(style.color),
    font: {
      size: parseFloat(style.fontSize),
      weight: Number(style.fontWeight),
      spacing: parseFloat(style.letterSpacing) || 0,
      tabular: style.fontVariantNumeric === 'tabular-nums',
    },
    children: new Map(),
  };
}

/** Asking the browser is slow, and elements of one tag and class in parents that look alike look alike too. */
export function lookOf(element: Element, parent: Look): Look {
  const key = `${element.localName} ${element.className}`;
  const look = parent.children.get(key) ?? readLook(element);
  parent.children.set(key, look);
  return look;
}
