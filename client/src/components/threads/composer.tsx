import { parseOptionalText, parseText } from '@chalet/core/input/text';
import { LIMITS } from '@chalet/core/limits';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { cn } from '../../lib/cn';
import { useOnline } from '../../store/hooks';
import type { Reply } from '../../store/threads/use-reply';
import { PhotoTiles } from '../photos/tiles';
import { usePhotoPicker } from '../photos/use-photo-picker';
import { useUploads } from '../photos/use-uploads';
import { Button, IconButton } from '../ui/button';
import { FieldError } from '../ui/field';
import { Notice } from '../ui/notice';
import { TextField } from '../ui/text-field';

interface ComposerProps {
  /** With no `setPhoto`, it takes only text. */
  reply: Pick<Reply, 'text' | 'setText' | 'send'> & Partial<Reply>;
  /** Names the box for a screen reader. */
  label?: string;
  placeholder?: string;
  sendLabel?: string;
  sending?: boolean;
  inputRef?: Ref<TextInput>;
  /** More buttons. With them the box takes a line of its own, and Send spells out its label. */
  tools?: ReactNode;
  className?: string;
}

export function Composer({
  reply,
  label,
  placeholder,
  sendLabel,
  sending,
  inputRef,
  tools,
  className,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const online = useOnline();
  const uploads = useUploads((url) => reply.setPhoto?.(url));
  const picker = usePhotoPicker(1, uploads.add);
  const [refusedText, setRefusedText] = useState<string>();

  const uploading = uploads.unfinished.length > 0;
  const hasPhoto = uploading || reply.photoUrl !== undefined;
  const parsed = (hasPhoto ? parseOptionalText : parseText)(reply.text, LIMITS.messageLength);
  const textProblem =
    !parsed.ok && refusedText === reply.text ? parsed.problem[language] : undefined;

  function send(): void {
    if (!online || uploading || sending) return;
    setRefusedText(parsed.ok ? undefined : reply.text);
    if (parsed.ok) void reply.send(parsed.value);
  }

  function sendOnShortcut(event: TextInputKeyPressEvent): void {
    // Only a browser reports the modifier keys.
    const { key, ctrlKey, metaKey }: { key: string; ctrlKey?: boolean; metaKey?: boolean } =
      event.nativeEvent;
    if (key === 'Enter' && (ctrlKey || metaKey)) send();
  }

  const sendProps = {
    icon: SendHorizontal,
    mirrored: true,
    label: sendLabel ?? t('common.send'),
    needsConnection: true,
    disabled: uploading,
    loading: sending,
    onPress: send,
  };
  const attach = reply.setPhoto && (
    <IconButton
      icon={ImagePlus}
      variant="tinted"
      needsConnection
      disabled={hasPhoto}
      label={t('photos.add')}
      onPress={picker.open}
      className={cn(!tools && 'h-12')}
    />
  );
  const box = (
    <TextField
      ref={inputRef}
      hideLabel
      multiline
      scrollEnabled
      label={label ?? t('support.message')}
      placeholder={placeholder ?? t('support.writeMessage')}
      value={reply.text}
      onChangeText={reply.setText}
      onKeyPress={sendOnShortcut}
      aria-invalid={Boolean(textProblem)}
      className={cn(!tools && 'flex-1')}
      inputClassName="max-h-36 min-h-0"
    />
  );

  return (
    <View className={cn('gap-2', className)}>
      {reply.held && (
        <Notice tone="warning" title={t('support.held.title')} text={t('support.held.text')} />
      )}
      {hasPhoto && (
        <View className="flex-row pt-1">
          <PhotoTiles
            urls={reply.photoUrl ? [reply.photoUrl] : []}
            uploads={uploads}
            onRemove={() => reply.setPhoto?.(undefined)}
          />
        </View>
      )}
      {!!tools && box}
      <View className={cn('flex-row items-end gap-2', !!tools && 'flex-wrap')}>
        {attach}
        {tools || box}
        {tools ? (
          <Button small className="ms-auto" {...sendProps} />
        ) : (
          <IconButton variant="primary" className="h-12 w-12" {...sendProps} />
        )}
      </View>
      <FieldError message={uploads.problem ?? textProblem} />
      {picker.dialog}
    </View>
  );
}
