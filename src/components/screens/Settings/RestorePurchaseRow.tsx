import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePurchase } from '../../../libs/hooks/usePurchase';
import { Button } from '../../ui/Button';
import { LinkRow } from '../../ui/LinkRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function RestorePurchaseRow(): ReactElement {
  const { t } = useTranslation();
  const { operation, outcome, startOperation, clearOutcome } = usePurchase();

  return (
    <>
      <LinkRow
        icon={RotateCcw}
        label={t('pro.restore')}
        isLoading={operation !== null}
        onPress={() => startOperation('restore')}
      />
      {outcome !== null && outcome !== 'cancelled' && (
        <Sheet title={t('pro.restore')} onClose={clearOutcome}>
          <Text color="textSecondary">{t(`purchase.${outcome}`)}</Text>
          <Button label={t('common.ok')} onPress={clearOutcome} />
        </Sheet>
      )}
    </>
  );
}
