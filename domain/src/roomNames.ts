const USUAL_ROOMS = ['Living room', 'Kitchen', 'Bathroom', 'Bedroom', 'Balcony', 'Parking', 'Materials', 'Fittings', 'Charges'];
/** A house has several of these, so they are offered again with the next number. */
const REPEATING = ['Bathroom', 'Bedroom', 'Balcony'];

export function tidyRoomName(typed: string): string {
  return typed.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function sameRoom(a: string, b: string): boolean {
  return tidyRoomName(a).toLowerCase() === tidyRoomName(b).toLowerCase();
}

/** `Bathroom` and `Bathroom 1` are both followed by `Bathroom 2`. */
export function nextRoomName(name: string, taken: readonly string[]): string {
  const stem = name.replace(/ \d+$/, '');
  const isTaken = (candidate: string): boolean => taken.some((room) => sameRoom(room, candidate));
  if (!isTaken(name) && !isTaken(`${stem} 1`)) return name;
  let number = 2;
  while (isTaken(`${stem} ${number}`)) number += 1;
  return `${stem} ${number}`;
}

export function suggestedRooms(taken: readonly string[]): string[] {
  return USUAL_ROOMS.flatMap((usual) => {
    const name = nextRoomName(usual, taken);
    return name === usual || REPEATING.includes(usual) ? name : [];
  });
}
