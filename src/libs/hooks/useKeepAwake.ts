import { useEffect } from 'react';

import { useServices } from '../RuntimeContext';

export function useKeepAwake(isEnabled: boolean): void {
  const { systemUi } = useServices();
  useEffect(() => (isEnabled ? systemUi.keepScreenAwake() : undefined), [isEnabled, systemUi]);
}
