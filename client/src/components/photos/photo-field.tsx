import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, type FieldProps } from '../ui/field';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { PhotoTiles } from './tiles';
import { usePhotoPicker } from './use-photo-picker';
import { useUploads } from './use-uploads';

interface PhotoFieldProps extends FieldProps {
  /** The addresses of the photos that the server holds. */
  value: string[];
  onChange: (urls: string[]) => void;
  max: number;
  /** True while a photo is on its way or has failed, so that the form is not sent without it. */
  onBusyChange?: (busy: boolean) => void;
}

export function PhotoField({
  value,
  onChange,
  max,
  onBusyChange,
  error,
  ...field
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const [overflowed, setOverflowed] = useState(false);
  const uploads = useUploads((url) => onChange([...value, url]));
  const room = max - value.length - uploads.unfinished.length;
  const picker = usePhotoPicker(room, (uris) => {
    setOverflowed(uris.length > room);
    uploads.add(uris.slice(0, room));
  });

  const busy = uploads.unfinished.length > 0;
  const reportBusy = useEffectEvent((isBusy: boolean) => onBusyChange?.(isBusy));
  useEffect(() => reportBusy(busy), [busy]);

  const leftOut = overflowed && room === 0 ? t('photos.tooMany', { max }) : undefined;

  return (
    <Field {...field} error={uploads.problem ?? error ?? leftOut}>
      <View className="flex-row flex-wrap gap-3 pt-1">
        <PhotoTiles
          urls={value}
          uploads={uploads}
          onRemove={(url) => onChange(value.filter((other) => other !== url))}
        />
        {room > 0 && (
          <Touchable
            onPress={picker.open}
            className="min-h-20 min-w-20 items-center justify-center rounded-lg border border-dashed border-link bg-primary-tint px-1.5"
          >
            <Icon as={ImagePlus} size={24} color="link" />
            <Text variant="caption" className="font-semibold text-link">
              {t('photos.add')}
            </Text>
          </Touchable>
        )}
      </View>
      {picker.dialog}
    </Field>
  );
}
