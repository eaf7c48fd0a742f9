import { api } from '@yukgak/mobile/src/store/api';
import { useAppDispatch } from '@yukgak/mobile/src/store/hooks';
import { Button } from '@yukgak/mobile/src/ui/Button';
import { showToast } from '@yukgak/mobile/src/ui/toast';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { updateDevSettings } from './devSettings';

/** Runs `onRun`, then closes the panel and refreshes the screens as a return to the foreground does. */
export function DevAction({
  label,
  onRun,
}: {
  label: string;
  onRun: () => Promise<unknown>;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    setIsRunning(true);
    try {
      await onRun();
      updateDevSettings({ isPanelOpen: false });
      dispatch(api.internalActions.onFocus());
    } catch (error) {
      showToast(String(error));
    } finally {
      setIsRunning(false);
    }
  }

  return (
    <Button
      label={label}
      variant="secondary"
      size="small"
      isLoading={isRunning}
      onPress={() => void runAction()}
    />
  );
}
