import type { Formatters } from '../../utils/createFormatters';
import { selectFormatters } from '../store/selectors/selectFormatters';
import { useAppSelector } from '../store/storeHooks';

export function useFormatters(): Formatters {
  return useAppSelector(selectFormatters);
}
