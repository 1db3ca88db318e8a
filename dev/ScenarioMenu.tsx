import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Button, DevSettings, Modal, ScrollView, StyleSheet } from 'react-native';

import { SCENARIOS } from './scenarios';

type ScenarioMenuProps = { onSelect(scenarioName: string | null): void };

/** Adds "Choose scenario" to React Native's developer menu. */
export function ScenarioMenu({ onSelect }: ScenarioMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => DevSettings.addMenuItem('Choose scenario', () => setIsOpen(true)), []);

  function selectScenario(scenarioName: string | null): void {
    setIsOpen(false);
    onSelect(scenarioName);
  }

  return (
    <Modal visible={isOpen} presentationStyle="pageSheet" onRequestClose={() => setIsOpen(false)}>
      <ScrollView contentContainerStyle={styles.list}>
        <Button title="No scenario" onPress={() => selectScenario(null)} />
        {Object.keys(SCENARIOS).map((name) => (
          <Button key={name} title={name} onPress={() => selectScenario(name)} />
        ))}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8, paddingHorizontal: 16, paddingVertical: 48 },
});
