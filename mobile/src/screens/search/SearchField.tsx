import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';

const MAXIMUM_TEXT_LENGTH = 60;

interface SearchFieldProps {
  label: string;
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, text, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('search');
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={text}
      onChangeText={onChange}
      maxLength={MAXIMUM_TEXT_LENGTH}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        text !== '' && (
          <IconButton
            icon={CircleX}
            isPlain
            accessibilityLabel={t('clearText')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
