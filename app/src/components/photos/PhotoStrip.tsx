import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { HStack } from '@/components/ui/Stacks';
import { usePhotoAdding, type PhotoList } from '@/hooks/usePhotoAdding';
import { CameraSheet } from './CameraSheet';
import { PhotoTile, PreparingTile } from './PhotoTile';

/** A form's photos: take, choose, remove and put one first. */
export function PhotoStrip({ label, ...list }: PhotoList & { label: string }): ReactElement {
  const { paths, onChange, max } = list;
  const { preparing, problem, add, choose } = usePhotoAdding(list);
  const [cameraOpen, setCameraOpen] = useState(false);
  const without = (path: string): string[] => paths.filter((other) => other !== path);
  const placeOf = (path: string): 'first' | { onMakeFirst: () => void } =>
    path === paths[0] ? 'first' : { onMakeFirst: () => onChange([path, ...without(path)]) };
  return (
    <Field label={max > 1 ? `${label} (${paths.length} of ${max})` : label} error={problem ?? undefined}>
      {paths.length + preparing > 0 && (
        <HStack wrap gap={6} align="flex-start">
          {paths.map((path, index) => (
            <PhotoTile
              key={path}
              path={path}
              name={max > 1 ? `photo ${index + 1}` : label.toLowerCase()}
              onRemove={() => onChange(without(path))}
              place={paths.length > 1 ? placeOf(path) : undefined}
            />
          ))}
          {Array.from({ length: preparing }, (_, index) => (
            <PreparingTile key={index} />
          ))}
        </HStack>
      )}
      {paths.length < max && (
        <HStack align="stretch">
          <Button
            grow
            compact
            kind="dashed"
            icon="camera-outline"
            title="Take photo"
            disabled={preparing > 0}
            onPress={() => setCameraOpen(true)}
          />
          <Button
            grow
            compact
            kind="dashed"
            icon="images-outline"
            title="Choose"
            label="Choose photo"
            disabled={preparing > 0}
            onPress={choose}
          />
        </HStack>
      )}
      {cameraOpen && <CameraSheet onTaken={(picture) => add([picture])} onClose={() => setCameraOpen(false)} />}
    </Field>
  );
}
