export const summaries = {
  title: 'Summaries',
  openHint: 'Opens Summaries',
  spentIn: 'Spent in {{month}}',
  plusAmounts: 'plus {{amounts}}',
};
