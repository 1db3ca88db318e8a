import { historyEntryDeleted, historyEntryRestored, historySlice } from './historySlice';
import { createCook } from '../../../../dev/sampleData';
import { recordCook } from '../../../utils/history';
import { cookRated } from '../actions';

test('a restored entry takes the rating that its cook received after the deletion', () => {
  const cook = createCook([78, 68], 1000);
  const history = recordCook(historySlice.getInitialState(), cook);
  const [entry] = history.entries;

  const { entries } = [
    historyEntryDeleted(entry.id),
    cookRated({ cookId: cook.id, adjustmentPercent: 0, rating: 'tooSoft' }),
    historyEntryRestored({ item: entry, index: 0 }),
  ].reduce(historySlice.reducer, history);

  expect(entries.map(({ rating }) => rating)).toEqual(['tooSoft', 'tooSoft']);
});
