import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { useIsOnline } from '../../store/connectivitySlice';
import { Banner } from '../../ui/Banner';

/** Says why the controls beside it are disabled. Renders nothing while online. */
export function OfflineNotice({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : <Banner icon={CloudOff} message={message} />;
}
