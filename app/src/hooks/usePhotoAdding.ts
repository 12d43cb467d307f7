import { launchImageLibraryAsync } from 'expo-image-picker';
import { useLayoutEffect, useRef, useState } from 'react';
import type { Picture } from '@/platform/pictures.types';
import { addPhoto, NotAPicture } from '@/services/photos/addPhoto';
import { problemOf } from '@/services/problemOf';
import { useShopStore } from './useShopStore';

export interface PhotoList {
  paths: readonly string[];
  onChange: (paths: string[]) => void;
  max: number;
  /** A form should not save while a photo is being prepared. */
  onBusy?: (busy: boolean) => void;
}

export interface PhotoAdding {
  /** How many pictures are still being resized. */
  preparing: number;
  problem: string | null;
  add: (pictures: readonly NamedPicture[]) => void;
  choose: () => void;
}

type NamedPicture = Picture & { fileName?: string | null };

function notAPicture(name?: string | null): string {
  return `${name ?? 'That file'} is not a picture that can be opened. Choose a JPEG or PNG.`;
}

export function usePhotoAdding(list: PhotoList): PhotoAdding {
  const { photos } = useShopStore();
  const [preparing, setPreparing] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);
  // Photos can be removed or moved while another is being prepared.
  const latest = useRef(list);
  useLayoutEffect(() => void (latest.current = list));
  const room = list.max - list.paths.length;

  async function add(pictures: readonly NamedPicture[]): Promise<void> {
    const taken = pictures.slice(0, room);
    setProblem(pictures.length > room ? `Only ${list.max} photos fit, so ${pictures.length - room} had to be left out.` : null);
    list.onBusy?.(true);
    for (const [index, picture] of taken.entries()) {
      setPreparing(taken.length - index);
      try {
        const path = await addPhoto(photos, picture);
        const paths = [...latest.current.paths, path];
        latest.current = { ...latest.current, paths };
        latest.current.onChange(paths);
      } catch (error) {
        setProblem(error instanceof NotAPicture ? notAPicture(picture.fileName) : problemOf(error).message);
      }
    }
    setPreparing(0);
    list.onBusy?.(false);
  }

  const choose = (): void =>
    void launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: room > 1, selectionLimit: room }).then(
      ({ assets }) => assets && add(assets),
      () => setProblem(notAPicture()),
    );

  return { preparing, problem, add: (pictures) => void add(pictures), choose };
}
