import { parseText } from '@chalet/core/input/text';
import type { Language } from '@chalet/core/language';
import { LIMITS } from '@chalet/core/limits';
import { REPLY_BLANKS, type ReplyBlank } from '@chalet/core/tickets/saved-reply';
import type { SavedReplyRequest } from '@chalet/core/wire/desk';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../ui/chip';
import { FormField } from '../../ui/form';

interface WordingFieldsProps {
  form: UseFormReturn<SavedReplyRequest>;
  language: Language;
}

/** A saved reply's title and text in one language. */
export function WordingFields({ form, language }: WordingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const text = `text.${language}` as const;
  const cursor = useRef(Infinity);

  function insert(blank: ReplyBlank): void {
    const typed = form.getValues(text);
    const at = cursor.current;
    cursor.current = Infinity;
    form.setValue(text, `${typed.slice(0, at)}{${blank}}${typed.slice(at)}`, {
      shouldValidate: true,
    });
    form.setFocus(text);
  }

  return (
    <View className="gap-2">
      <FormField
        control={form.control}
        name={`title.${language}`}
        label={t(`desk.replies.titleIn.${language}`)}
        parse={(typed) => parseText(typed, LIMITS.nameLength)}
      />
      <FormField
        multiline
        control={form.control}
        name={text}
        onSelectionChange={({ nativeEvent }) => {
          cursor.current = nativeEvent.selection.end;
        }}
        label={t(`desk.replies.textIn.${language}`)}
        parse={(typed) => parseText(typed, LIMITS.messageLength)}
      />
      <View className="flex-row flex-wrap gap-2">
        {REPLY_BLANKS.map((blank) => (
          <Chip
            key={blank}
            role="button"
            icon={Plus}
            label={t(`desk.replies.blanks.${blank}`)}
            onPress={() => insert(blank)}
          />
        ))}
      </View>
    </View>
  );
}
