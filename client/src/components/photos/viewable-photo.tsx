import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cn } from '../../lib/cn';
import { Touchable } from '../ui/touchable';
import { Photo, type PhotoProps } from './photo';
import { PhotoViewer } from './photo-viewer';

export const TILE = 'h-20 w-20 rounded-lg';

interface ViewablePhotoProps extends Omit<PhotoProps, 'style'> {
  url: string;
  /** The set that it belongs to, which the viewer leafs through. */
  among?: string[];
}

/** A photo that opens on the whole screen when tapped. */
export function ViewablePhoto({
  url,
  among = [url],
  label,
  className,
  ...photo
}: ViewablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const index = among.indexOf(url);
  return (
    <>
      <Touchable
        aria-label={label ?? t('photos.numbered', { number: index + 1, total: among.length })}
        className={cn('overflow-hidden', className)}
        onPress={() => setOpen(true)}
      >
        <Photo url={url} className="flex-1" {...photo} />
      </Touchable>
      {open && (
        <PhotoViewer
          urls={among}
          startAt={index}
          isPublic={photo.isPublic}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
