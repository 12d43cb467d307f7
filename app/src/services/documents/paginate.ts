export interface Flowing {
  height: number;
  keepWithNext?: boolean;
}

export function heightOf(blocks: readonly Flowing[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

function keptTogether<B extends Flowing>(blocks: readonly B[]): B[][] {
  const groups: B[][] = [];
  blocks.forEach((block, index) => {
    if (blocks[index - 1]?.keepWithNext) groups[groups.length - 1]?.push(block);
    else groups.push([block]);
  });
  return groups;
}

/**
 * Shares blocks out among pages, in order. `roomFrom` is the height free on a later page that starts with that block.
 * Blocks that are kept together are parted only when no page could hold them all.
 */
export function paginate<B extends Flowing>(blocks: readonly B[], firstRoom: number, roomFrom: (first: B) => number): B[][] {
  let page: B[] = [];
  const pages = [page];
  let room = firstRoom;

  function place(group: B[]): void {
    const [first] = group;
    const height = heightOf(group);
    if (first && height > room) {
      if (group.length > 1 && height > roomFrom(first)) return group.forEach((block) => place([block]));
      page = [];
      pages.push(page);
      room = roomFrom(first);
    }
    page.push(...group);
    room -= height;
  }

  keptTogether(blocks).forEach(place);
  return pages;
}
