import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { createDevServices } from './createDevServices';
import { ScenarioMenu } from './ScenarioMenu';
import { App } from '../src/components/App';
import type { Services } from '../src/types/services';

function getInitialScenarioName(): string | null {
  return Platform.OS === 'web' ? new URLSearchParams(location.search).get('scenario') : null;
}

export function DevApp(): ReactElement {
  const [selection, setSelection] = useState(() => ({ scenarioName: getInitialScenarioName() }));
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    void createDevServices(selection.scenarioName).then(setServices);
  }, [selection]);

  function selectScenario(scenarioName: string | null): void {
    setServices(null);
    setSelection({ scenarioName });
  }

  return (
    <>
      {services && <App services={services} />}
      {Platform.OS !== 'web' && <ScenarioMenu onSelect={selectScenario} />}
    </>
  );
}
