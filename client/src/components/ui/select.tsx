import { searchKey } from '@chalet/core/input/search-key';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChoiceProps, Option } from './chip';
import { Dialog } from './dialog';
import { PickerField, type PickerProps } from './field';
import { Text } from './text';
import { TextField } from './text-field';
import { RadioOption } from './toggles';

const SEARCHABLE_FROM = 12;

interface SelectOption<Value> extends Option<Value> {
  hint?: string;
  /** Other spellings that find it. */
  keywords?: string[];
}

interface SelectProps<Value> extends ChoiceProps<Value>, PickerProps {
  options: readonly SelectOption<Value>[];
}

/** One choice among many, made in a sheet. */
export function Select<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [sought, setSought] = useState('');
  const found = options.filter(({ label, keywords = [] }) =>
    [label, ...keywords].some((words) => searchKey(words).includes(searchKey(sought))),
  );

  function close(): void {
    setOpen(false);
    setSought('');
  }

  return (
    <>
      <PickerField
        icon={ChevronDown}
        shown={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
        {...field}
      />
      <Dialog open={open} title={field.label} onClose={close}>
        {options.length >= SEARCHABLE_FROM && (
          <TextField
            hideLabel
            icon={Search}
            label={t('common.search')}
            placeholder={t('common.search')}
            value={sought}
            onChangeText={setSought}
          />
        )}
        <View role="radiogroup" aria-label={field.label} className="gap-2">
          {found.map((option) => (
            <RadioOption
              key={String(option.value)}
              label={option.label}
              hint={option.hint}
              icon={option.icon}
              selected={option.value === value}
              onPress={() => {
                onChange(option.value);
                close();
              }}
            />
          ))}
        </View>
        {found.length === 0 && (
          <Text variant="label" align="center">
            {t('common.noMatch')}
          </Text>
        )}
      </Dialog>
    </>
  );
}
