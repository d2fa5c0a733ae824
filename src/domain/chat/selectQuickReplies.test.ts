import { selectQuickReplies } from './selectQuickReplies';

it('lets a buyer open by asking about availability', () => {
  expect(
    selectQuickReplies({ isBuyer: true, isReserved: false, rows: [] }),
  ).toContain('askAvailable');
});

it('does not let a seller call a reserved item available', () => {
  expect(
    selectQuickReplies({
      isBuyer: false,
      isReserved: true,
      rows: [{ delivery: null }],
    }),
  ).toEqual(['confirmReserved', 'askTime']);
});

it("offers nothing after the member's own message", () => {
  expect(
    selectQuickReplies({
      isBuyer: true,
      isReserved: false,
      rows: [{ delivery: 'pending' }],
    }),
  ).toEqual([]);
});
