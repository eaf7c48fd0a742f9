import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../store/connectivitySlice';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';

type OnlineIconButtonProps = ComponentProps<typeof IconButton> & { offlineMessage: string };

/** Disabled while offline, when a tap shows `offlineMessage` instead. */
export function OnlineIconButton({
  offlineMessage,
  ...buttonProps
}: OnlineIconButtonProps): ReactElement {
  const { t } = useTranslation('account');
  if (useIsOnline()) return <IconButton {...buttonProps} />;
  return (
    <View>
      <IconButton
        {...buttonProps}
        isDisabled
        accessibilityLabel={t('unavailableOffline', { label: buttonProps.accessibilityLabel })}
      />
      {/* A disabled button takes no taps. A screen reader gets the reason from its label instead. */}
      <Pressable
        aria-hidden
        accessible={false}
        onPress={() => showToast(offlineMessage)}
        style={StyleSheet.absoluteFill}
        testID={`${buttonProps.accessibilityLabel} overlay`}
      />
    </View>
  );
}
