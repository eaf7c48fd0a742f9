import type { Criteria } from '@yukgak/domain/screening/criteria';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  MAXIMUM_SAVED_SCREEN_COUNT,
  screenSaved,
  selectSavedScreens,
} from '../../store/savedScreensSlice';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

const MAXIMUM_NAME_LENGTH = 40;

interface SaveScreenFormProps {
  criteria: Criteria;
  initialName: string;
  onNameChange: (name: string) => void;
}

export function SaveScreenForm({
  criteria,
  initialName,
  onNameChange,
}: SaveScreenFormProps): ReactElement {
  const { t } = useTranslation('discover');
  const dispatch = useAppDispatch();
  const savedScreens = useAppSelector(selectSavedScreens);
  // A sheet's props arrive one render late, and a stale `value` would break Hangul composition.
  const [name, setName] = useState(initialName);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const trimmedName = name.trim();

  function getError(): string | undefined {
    if (savedScreens.length >= MAXIMUM_SAVED_SCREEN_COUNT) {
      return t('screens.errors.full', { maximumCount: MAXIMUM_SAVED_SCREEN_COUNT });
    }
    if (trimmedName === '') return t('screens.errors.emptyName');
    const isDuplicate = savedScreens.some((screen) => screen.name === trimmedName);
    return isDuplicate ? t('screens.errors.duplicateName') : undefined;
  }
  const error = getError();

  function changeName(nextName: string): void {
    setName(nextName);
    onNameChange(nextName);
  }

  function saveScreen(): void {
    setIsErrorShown(error !== undefined);
    if (error !== undefined) return;
    dispatch(screenSaved({ name: trimmedName, criteria }));
    changeName('');
    Keyboard.dismiss();
  }

  return (
    <TextField
      label={t('screens.nameLabel')}
      placeholder={t('screens.namePlaceholder')}
      value={name}
      maxLength={MAXIMUM_NAME_LENGTH}
      returnKeyType="done"
      error={isErrorShown ? error : undefined}
      onChangeText={changeName}
      onSubmitEditing={saveScreen}
      trailing={
        <Button
          label={t('screens.save')}
          variant="link"
          size="small"
          onPress={saveScreen}
          style={styles.save}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ save: { marginRight: spacing.sm } });
